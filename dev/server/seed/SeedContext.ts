import type { ServerWithFakes } from '../startServerWithFakes';
import type { PersonKey } from './people';
import type { TestClient } from '../testing/TestClient';

export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;

export interface SeedContext {
  server: ServerWithFakes;
  clients: Record<PersonKey, TestClient>;
  /** Moves the server's clock, so that the next requests take place that long before the seed started. */
  setMinutesAgo: (minutes: number) => void;
}
