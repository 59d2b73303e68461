import { io, type Socket } from 'socket.io-client';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';

export const FAULTS = ['deliver', 'drop', 'repeat', 'delay'] as const;
export type Fault = (typeof FAULTS)[number];

const SYNC_EVENT_NAMES = ['messages:changed', 'conversation:changed', 'conversation:peer-read'];

/** Drops, repeats and reorders the sync events between a real socket and the app's listeners. */
export class EventFaults {
  /** Each event takes the first entry. Events are delivered normally once it is empty. */
  schedule: Fault[] = [];
  private delayedDeliveries: (() => void)[] = [];
  /** All listeners of one event get the same fault. */
  private readonly faultsByPayload = new WeakMap<object, Fault>();

  readonly createSocket: DeviceAdapters['createSocket'] = (url, options) => {
    this.delayedDeliveries = [];
    const socket = io(url, options);
    const addListener = socket.on.bind(socket);
    socket.on = ((eventName: string, listener: (payload: unknown) => void) =>
      addListener(
        eventName,
        SYNC_EVENT_NAMES.includes(eventName)
          ? (payload) => this.applyFault(payload as object, () => listener(payload))
          : listener,
      )) as Socket['on'];
    return socket;
  };

  /** Delivers the delayed events, newest first. */
  releaseDelayedEvents() {
    this.delayedDeliveries
      .splice(0)
      .toReversed()
      .forEach((deliverEvent) => deliverEvent());
  }

  private applyFault(payload: object, deliverEvent: () => void) {
    const fault = this.faultsByPayload.get(payload) ?? this.schedule.shift() ?? 'deliver';
    this.faultsByPayload.set(payload, fault);
    if (fault === 'deliver' || fault === 'repeat') {
      deliverEvent();
    }
    if (fault === 'delay' || fault === 'repeat') {
      this.delayedDeliveries.push(deliverEvent);
    }
  }
}
