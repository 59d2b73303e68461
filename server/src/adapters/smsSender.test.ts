import { startMockService } from '@tern/dev/server/testing/startMockService';
import { expect, it } from 'vitest';

import { createGatewaySmsSender } from './smsSender';

const sms = { to: '+442079460123', text: '482915 is your Tern code.' };

it('posts the message with the gateway token', async () => {
  const gateway = await startMockService((_request, response) => response.sendStatus(202));

  await createGatewaySmsSender(gateway.url, 'secret').sendSms(sms);

  expect(gateway.requests).toMatchObject([{ method: 'POST', headers: { authorization: 'Bearer secret' }, body: sms }]);
});

it('rejects on an error status', async () => {
  const gateway = await startMockService((_request, response) => response.sendStatus(502));

  await expect(createGatewaySmsSender(gateway.url).sendSms(sms)).rejects.toThrow('502');
});
