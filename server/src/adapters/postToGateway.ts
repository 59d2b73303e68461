const GATEWAY_TIMEOUT_MS = 10_000;

interface Gateway {
  /** Identifies the gateway in error messages. */
  name: string;
  url: string;
  token?: string;
}

/** Posts `body` as JSON, and rejects unless the status is 2xx. */
export async function postToGateway({ name, url, token }: Gateway, body: object): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`${name} gateway responded with status ${response.status}`);
  }
}
