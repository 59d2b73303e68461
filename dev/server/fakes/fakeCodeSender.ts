import type { Mailer } from '@tern/server/adapters/mailer';
import type { SmsSender } from '@tern/server/adapters/smsSender';
import type { Logger } from 'pino';

export interface FakeCodeSender extends Mailer, SmsSender {
  getLatestText: (address: string) => string | undefined;
  getLatestCode: (address: string) => string;
}

/** Stands in for SMTP and the SMS gateway: logs each message, and keeps the latest one of each address. */
export function createFakeCodeSender(logger: Logger): FakeCodeSender {
  const textsByAddress = new Map<string, string>();

  function recordMessage({ to, text }: { to: string; text: string }): Promise<void> {
    textsByAddress.set(to, text);
    logger.info(`To ${to}: ${text}`);
    return Promise.resolve();
  }

  return {
    sendMail: recordMessage,
    sendSms: recordMessage,
    getLatestText: (address) => textsByAddress.get(address),
    getLatestCode(address) {
      const code = textsByAddress.get(address)?.match(/\d{6}/)?.[0];
      if (!code) {
        throw new Error(`No code was sent to address ${address}`);
      }
      return code;
    },
  };
}
