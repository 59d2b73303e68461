import type { Unsubscribe } from '@/adapters/DeviceAdapters';

export interface ListenerSet<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  notifyListeners: (value: Value) => void;
}

export function createListenerSet<Value = void>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: (value) => listeners.forEach((listener) => listener(value)),
  };
}
