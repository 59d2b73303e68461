import type { BaseContext } from '../context';
import type { Delivery } from './insertMessages';

/** Sends new messages to their recipients, after the commit. `excludedDeviceId` gets them in its acks instead. */
export function publishDelivery(
  { events, messagePushQueue }: BaseContext,
  { messages, recipientIds }: Delivery,
  excludedDeviceId?: string,
): void {
  if (excludedDeviceId) {
    events.publishToOtherDevices({ userIds: recipientIds, excludedDeviceId }, 'messages:changed', messages);
  } else {
    events.publishToUsers(recipientIds, 'messages:changed', messages);
  }
  messagePushQueue.enqueueDelivery({ messages, recipientIds });
}
