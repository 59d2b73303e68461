import type { ServerEventName, ServerEvents } from '@tern/protocol';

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
  disconnectDevices: (deviceIds: string[]) => void;
  /** The sockets that are connected to this process. */
  getLocalSocketIds: () => string[];
}
