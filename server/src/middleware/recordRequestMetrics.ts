import type { RequestHandler } from 'express';

import type { Metrics } from '../adapters/metrics';

export function recordRequestMetrics(metrics: Metrics): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.once('close', () => {
      // The pattern, unlike the path, has no ids and a bounded number of values.
      const pattern = (request.route as { path: string } | undefined)?.path ?? 'unmatched';
      metrics.recordOperation(`${request.method} ${pattern}`, String(response.statusCode), startTimeMs);
    });
    next();
  };
}
