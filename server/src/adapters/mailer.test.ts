import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './mailer';

const mail = { to: 'maya@example.org', subject: 'Tu código', text: '482915 是你的验证码' };

async function startSmtpServer() {
  const receivedMails: unknown[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ password }, _session, callback) =>
      password === 'secret' ? callback(null, { user: 'tern' }) : callback(new Error('Invalid login')),
    async onData(stream, _session, callback) {
      const { from, to, subject, text } = await simpleParser(stream);
      receivedMails.push({ from: from?.text, to: [to].flat()[0]?.text, subject, text: text?.trim() });
      callback();
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return { receivedMails, port: (smtpServer.server.address() as AddressInfo).port };
}

it('delivers a mail over SMTP', async () => {
  const { port, receivedMails } = await startSmtpServer();
  const mailer = createSmtpMailer({ smtpUrl: `smtp://tern:secret@127.0.0.1:${port}`, mailFrom: 'tern@example.org' });

  await mailer.sendMail(mail);

  expect(receivedMails).toEqual([{ ...mail, from: 'tern@example.org' }]);
});

it('rejects when the SMTP server refuses the login', async () => {
  const { port } = await startSmtpServer();
  const mailer = createSmtpMailer({ smtpUrl: `smtp://tern:wrong@127.0.0.1:${port}`, mailFrom: 'tern@example.org' });

  await expect(mailer.sendMail(mail)).rejects.toThrow('Invalid login');
});
