import { z } from 'zod';

/** Lower case, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.uuid().toLowerCase();

/** A seq, version or count. */
export const counterSchema = z.int32().nonnegative();

/** Milliseconds since the Unix epoch, on the server's clock. */
export const timestampSchema = z.number();
