import { BASE_ENVIRONMENT } from '@tern/dev/server/environment';
import { expect, it } from 'vitest';

import { parseConfig } from './config';

const environment = { ...BASE_ENVIRONMENT, DATABASE_URL: 'postgres://localhost/tern', STORAGE_DIRECTORY: 'files' };

it.each(['DATABASE_URL', 'SECRET_KEY', 'SMTP_URL'])('names %s when it is empty', (name) => {
  expect(() => parseConfig({ ...environment, [name]: '' })).toThrow(`${name}: is required`);
});

it.each([
  ['PORT', 'eighty'],
  ['SECRET_KEY', 'short'],
  ['S3_ENDPOINT', 'localhost'],
  ['RATE_LIMITS', 'unknown=1/1'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(name);
});

it('allows no browser origin by default', () => {
  expect(parseConfig(environment).allowedOrigins).toEqual([]);
});

it('ignores white space around a value', () => {
  expect(parseConfig({ ...environment, SECRET_KEY: ` ${environment.SECRET_KEY}\r` })).toEqual(parseConfig(environment));
});
