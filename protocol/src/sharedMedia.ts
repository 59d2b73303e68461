import { z } from 'zod';

import { historyQuerySchema } from './messages';

/** The most photos that are sent together, and drawn as one grid. */
export const ALBUM_MAX_PHOTO_COUNT = 9;
export const SHARED_MEDIA_PAGE_SIZE = 60;

export const SHARED_MEDIA_TYPES = ['photos', 'files', 'links'] as const;
export type SharedMediaType = (typeof SHARED_MEDIA_TYPES)[number];

export const sharedMediaQuerySchema = historyQuerySchema.partial().extend({ type: z.enum(SHARED_MEDIA_TYPES) });
export type SharedMediaQuery = z.infer<typeof sharedMediaQuerySchema>;
