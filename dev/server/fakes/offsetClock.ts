import type { Clock } from '@tern/server/adapters/clock';

export interface OffsetClock extends Clock {
  advanceSeconds: (seconds: number) => void;
  setTime: (time: Date) => void;
}

/** Runs at normal speed from wherever it is moved to. */
export function createOffsetClock(): OffsetClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceSeconds(seconds) {
      offsetMs += seconds * 1000;
    },
    setTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
  };
}
