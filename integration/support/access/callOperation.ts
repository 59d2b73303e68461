import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import type { TestClient } from '@tern/dev/server/testing/TestClient';
import { HTTP_STATUS_BY_ERROR_CODE, type ClientEventName } from '@tern/protocol';
import { mapValues, pick } from 'es-toolkit';

import { buildOperations, type Operation } from './operations';
import type { PrivateResources } from './privateResources';

const ROUTE_PARAMETER = /(?<=\/):(\w+)/g;

export type OperationInput = Pick<Operation, 'params' | 'query' | 'headers' | 'body'>;

export function isRoute(name: string) {
  return name.includes(' /');
}

export function buildInput(name: string, resources: PrivateResources): OperationInput {
  const { params, query, headers, body } = buildOperations(resources)[name];
  const parameterNames = Array.from(name.matchAll(ROUTE_PARAMETER), (match) => match[1] as keyof PrivateResources);
  return { params: params ?? pick(resources, parameterNames), query, headers, body };
}

/** The round trip through UTF-8 replaces lone surrogates, which no URL or header can hold. */
function encodeValue(value: unknown, encode: (text: string) => string = encodeURIComponent) {
  return encode(Buffer.from(typeof value === 'string' ? value : JSON.stringify(value ?? null)).toString());
}

/** Uses `node:http`, which takes less CPU than `fetch` over the thousands of malformed requests. */
export async function callRoute(serverUrl: string, name: string, input: OperationInput, token?: string) {
  const { params = {}, query = {}, headers = {}, body } = input;
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(ROUTE_PARAMETER, (_match, parameterName: string) => encodeValue(params[parameterName]));
  const queryParts = Object.entries(query).map(([key, value]) => `${key}=${encodeValue(value)}`);
  const clientRequest = request(`${serverUrl}${path}?${queryParts.join('&')}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...mapValues(headers, (value) => encodeValue(value, encodeURI)),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  const [response] = (await once(clientRequest.end(JSON.stringify(body)), 'response')) as [IncomingMessage];
  return { status: Number(response.statusCode), text: await readText(response) };
}

export async function callOperation(client: TestClient, name: string, input: OperationInput) {
  if (isRoute(name)) {
    return callRoute(client.serverUrl, name, input, client.grant.token);
  }
  const ack = await client.sendEvent(name as ClientEventName, input.body);
  return { status: 'error' in ack ? HTTP_STATUS_BY_ERROR_CODE[ack.error.code] : 200, text: JSON.stringify(ack) };
}
