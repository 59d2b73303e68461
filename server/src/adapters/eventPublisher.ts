import type { Message, ServerEventName, ServerEvents } from '@tern/protocol';

/** New messages of one conversation, in seq order, with the users who may see them. */
export interface Delivery {
  messages: Message[];
  recipientIds: string[];
  /** A device that gets all of `messages` in its acknowledgements instead. */
  excludedDeviceId?: string;
}

type PublishEvent<Recipients> = <Name extends ServerEventName>(
  recipients: Recipients,
  eventName: Name,
  ...payload: Parameters<ServerEvents[Name]>
) => void;

/** Reaches connected devices. Call it after the commit, since devices react by reading the database. */
export interface EventPublisher {
  publishToUsers: PublishEvent<string[]>;
  publishToDevices: PublishEvent<string[]>;
  /** Skips one device, which has the same data from its acknowledgement. */
  publishToOtherDevices: PublishEvent<{ userIds: string[]; excludedDeviceId: string }>;
  publishDeliveries: (deliveries: Delivery[]) => void;
  disconnectDevices: (deviceIds: string[]) => void;
  /** The sockets that are connected to this process. */
  getLocalSocketIds: () => string[];
}
