import { postToGateway } from './postToGateway';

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
  return { sendSms: (sms) => postToGateway({ name: 'SMS', url: gatewayUrl, token }, sms) };
}
