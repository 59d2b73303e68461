const GATEWAY_TIMEOUT_MS = 10_000;

export interface Sms {
  /** An E.164 phone number. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms: (sms: Sms) => Promise<void>;
}

/** Posts `{ to, text }` as JSON to the operator's gateway. Any 2xx status means accepted. */
export function createGatewaySmsSender(gatewayUrl: string, token?: string): SmsSender {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (token) {
    headers.set('Authorization', `Bearer ${token}`);
  }
  return {
    async sendSms(sms) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers,
        body: JSON.stringify(sms),
        redirect: 'error',
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`SMS gateway responded with status ${response.status}`);
      }
    },
  };
}
