import { hash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createSamplePdf } from '@tern/dev/server/seed/createSampleFiles';
import { createUser } from '@tern/dev/server/testing/fixtures';

import { getButton, getVisibleText } from './support/actions';
import { chooseFile, openMeRow } from './support/devices';
import { expect, test } from './support/fixtures';

test('a 20 MB PDF is delivered to the second device, which opens the same bytes', async ({ openPhone, server }) => {
  const lines = Array.from({ length: 20 * 1024 }, () => randomBytes(510).toString('hex'));
  const { content } = createSamplePdf('Lease agreement', lines);
  const user = await createUser(server);
  await user.callRoute('DELETE /session');
  const [source, target] = await Promise.all([openPhone(user), openPhone(user)]);

  await openMeRow(source, 'My devices');
  await getButton(source, 'Transfer').tap();
  await chooseFile(source, 'File', { name: 'Lease agreement.pdf', mimeType: 'application/pdf', buffer: content });
  await expect(getVisibleText(source, 'Delivered to Browser preview · 20 MB')).toBeVisible({ timeout: 40_000 });
  await target.route('**/attachments/*', (route) => route.abort());
  await openMeRow(target, 'My devices');
  const [download] = await Promise.all([target.waitForEvent('download'), getButton(target, 'Open').tap()]);

  expect(hash('sha256', await readFile(await download.path()))).toBe(hash('sha256', content));
});
