import { ApiError, errorBodySchema } from '@tern/protocol';
import axios, { isAxiosError, type AxiosInstance } from 'axios';

import { NetworkError } from './NetworkError';

const REQUEST_TIMEOUT_MS = 20_000;

export type HttpClient = AxiosInstance;

interface SessionOptions {
  token?: string;
  signal?: AbortSignal;
  onSessionRevoked?: () => void;
}

/** Requests reject with an ApiError if the server refused them, and with a NetworkError otherwise. */
export function createHttpClient(apiUrl: string, { token, signal, onSessionRevoked }: SessionOptions = {}): HttpClient {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
  });

  http.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) {
      throw error;
    }
    const body = errorBodySchema.safeParse(error.response?.data).data;
    if (!body) {
      throw new NetworkError(error.message);
    }
    if (body.code === 'session_invalid') {
      onSessionRevoked?.();
    }
    throw new ApiError(body.code, body.message, body.retryAfterSeconds);
  });
  return http;
}
