import express, { type Express } from 'express';

import type { Metrics } from '../adapters/metrics';

/** Served on a port of its own, so that the public proxy cannot reach it. */
export function createMetricsApp({ registry }: Metrics): Express {
  return express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
}
