import { z } from 'zod';

/** Lower case, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.uuid().toLowerCase();

/** A seq, version or count. */
export const counterSchema = z.int32().nonnegative();

/** Milliseconds since the Unix epoch, on the server's clock. */
export const timestampSchema = z.number();

/** A timestamp from a device, limited to what both `Date` and PostgreSQL accept. */
export const requestTimestampSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** A refinement for an object whose fields are all optional. */
export function hasAnyField(value: object): boolean {
  return Object.keys(value).length > 0;
}
