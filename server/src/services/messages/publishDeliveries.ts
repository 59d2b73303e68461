import type { Delivery } from '../../adapters/eventPublisher';
import type { BaseContext } from '../context';

/** Sends new messages to their recipients, after the commit. */
export function publishDeliveries({ events, messagePushQueue }: BaseContext, deliveries: Delivery[]): void {
  events.publishDeliveries(deliveries);
  deliveries.forEach(messagePushQueue.enqueueDelivery);
}
