import { ApiError, errorBodySchema } from '@tern/protocol';

import { NetworkError } from '../api/NetworkError';
import type { Credentials } from '../session/SessionCore';

interface TransferRequest {
  method: 'GET' | 'PATCH';
  path: string;
  headers: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

export function throwNetworkError(cause: unknown): never {
  throw new NetworkError(String(cause));
}

/**
 * Like a request of HttpClient, for binary bodies. It uses the global `fetch`, which on the phone is Expo's:
 * that sends bytes and streams responses, whereas axios would convert both to base64.
 */
export async function sendTransferRequest(
  { apiUrl, token }: Credentials,
  { path, headers, ...options }: TransferRequest,
): Promise<Response> {
  const response = await fetch(apiUrl + path, {
    ...options,
    headers: { ...headers, Authorization: `Bearer ${token}` },
    redirect: 'error',
  }).catch(throwNetworkError);
  if (response.ok) {
    return response;
  }

  const body = errorBodySchema.safeParse(await response.json().catch(throwNetworkError)).data;
  throw body
    ? new ApiError(body.code, body.message, body.retryAfterSeconds)
    : new NetworkError(`${options.method} ${path} failed with status ${response.status}`);
}
