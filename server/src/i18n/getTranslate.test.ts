import { createEmailAddress, createUser } from '@tern/dev/server/testing/fixtures';
import { recordPushes } from '@tern/dev/server/testing/pushes';
import { sendRequest } from '@tern/dev/server/testing/sendRequest';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

it.each([
  ['an e-mail', createEmailAddress()],
  ['an SMS', '+442079460888'],
])('writes %s with a code in the requested language', async (_channel, address) => {
  await sendRequest(server.url, 'POST /auth/codes', { body: { address, language: 'es' } });

  expect(server.codeSender.getLatestText(address)).toMatch(/^\d{6} es tu código de Tern/);
});

it('writes a push in the language of the device', async () => {
  const [sender, recipient] = await Promise.all([createUser(server), createUser(server)]);
  const getPushes = await recordPushes(server, recipient, { language: 'zh-CN' });

  await sender.callRoute('POST /friend-requests', { toUserId: recipient.userId });

  expect(await getPushes()).toMatchObject([{ body: '请求添加你为好友' }]);
});
