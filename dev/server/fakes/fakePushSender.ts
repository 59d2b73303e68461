import type { Push, PushSender } from '@tern/server/adapters/pushSender';
import type { Logger } from 'pino';

export interface FakePushSender extends PushSender {
  getPushes: (token: string) => Push[];
}

/** Stands in for the push gateway: logs and records what would be sent. */
export function createFakePushSender(logger: Logger): FakePushSender {
  const recordedPushes: Push[] = [];
  return {
    sendPushes(pushes) {
      for (const push of pushes) {
        recordedPushes.push(push);
        logger.info(`Push to ${push.platform}: ${push.title}: ${push.body}`);
      }
      return Promise.resolve();
    },
    getPushes: (token) => recordedPushes.filter((push) => push.token === token),
  };
}
