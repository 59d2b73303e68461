import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.5, 2.5];

export interface Metrics {
  registry: Registry;
  /** `operation` is a route's pattern or a socket event's name. `outcome` is an HTTP status, an error code or `ok`. */
  recordOperation: (operation: string, outcome: string, startTimeMs: number) => void;
}

interface GaugeSources {
  getSocketCount: () => number;
  getWaitingQueryCount: () => number;
}

export function createMetrics({ getSocketCount, getWaitingQueryCount }: GaugeSources): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function registerGauge(name: string, help: string, getValue: () => number): void {
    const gauge: Gauge = new Gauge({ name, help, registers: [registry], collect: () => gauge.set(getValue()) });
  }
  registerGauge('tern_connected_sockets', 'Sockets connected to this process', getSocketCount);
  registerGauge('tern_waiting_queries', 'Queries waiting for a database connection', getWaitingQueryCount);

  const durations = new Histogram({
    name: 'tern_operation_duration_seconds',
    help: 'Duration of REST requests and socket events',
    labelNames: ['operation', 'outcome'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  return {
    registry,
    recordOperation: (operation, outcome, startTimeMs) =>
      durations.observe({ operation, outcome }, (performance.now() - startTimeMs) / 1000),
  };
}
