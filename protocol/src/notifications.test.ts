import { expect, it } from 'vitest';

import { getNotificationId, truncateNotificationBody } from './notifications';

const APNS_COLLAPSE_ID_MAX_BYTES = 64;

it.each([
  ['a short text', 'See you at 8', 'See you at 8'],
  ['a long text', 'a'.repeat(10_000), `${'a'.repeat(160)}…`],
  ['long emoji sequences', '👨‍👩‍👧‍👦'.repeat(200), `${'👨‍👩‍👧‍👦'.repeat(40)}…`],
])('fits %s into a push without cutting a character', (_description, body, expectedBody) => {
  expect(truncateNotificationBody(body)).toBe(expectedBody);
});

it('keeps the longest id within the limit of APNs', () => {
  const id = getNotificationId({ type: 'message', conversationId: 'x'.repeat(36), seq: 2 ** 31 - 1 });

  expect(id.length).toBeLessThanOrEqual(APNS_COLLAPSE_ID_MAX_BYTES);
});
