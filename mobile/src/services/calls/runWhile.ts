import type { CallState, CallStore } from '@/stores/callStore';

/** Starts an effect whenever `condition` becomes true, and stops it when it becomes false or on unsubscribing. */
export function runWhile(
  store: CallStore,
  condition: (state: CallState) => boolean,
  startEffect: () => () => void,
): () => void {
  let stopEffect: (() => void) | undefined;

  function setRunning(isRunning: boolean): void {
    if (isRunning) {
      stopEffect ??= startEffect();
    } else {
      stopEffect?.();
      stopEffect = undefined;
    }
  }

  const unsubscribe = store.subscribe(() => setRunning(condition(store.getState())));
  setRunning(condition(store.getState()));
  return () => {
    unsubscribe();
    setRunning(false);
  };
}
