import { BASE_ENVIRONMENT } from '@tern/dev/server/environment';
import { expect, it } from 'vitest';

import { getIceConfiguration } from './getIceConfiguration';
import { parseConfig } from '../../config';

function getIceServers(environment: Record<string, string>) {
  const config = parseConfig({
    ...BASE_ENVIRONMENT,
    DATABASE_URL: 'postgres://',
    STORAGE_DIRECTORY: '.',
    ...environment,
  });
  return getIceConfiguration({ config, clock: { now: () => new Date(0) } }, 'user').iceServers;
}

it('names no ICE server by default', () => {
  expect(getIceServers({})).toEqual([]);
});

it('signs a TURN credential that expires after six hours', () => {
  expect(getIceServers({ TURN_URLS: 'turn:127.0.0.1', TURN_SECRET: 'secret' })).toEqual([
    { urls: ['turn:127.0.0.1'], username: '21600:user', credential: '2l9Ep76VYORgjKQfZ+/micpGPd4=' },
  ]);
});

it('refuses to start with TURN_URLS but no TURN_SECRET', () => {
  expect(() => getIceServers({ TURN_URLS: 'turn:127.0.0.1' })).toThrow('TURN_SECRET: is required');
});
