import type { Attachment } from '@tern/protocol';

import { defineJsonTable } from './jsonTable';

/** Recordings that are neither sent nor deleted, by conversation id. */
export const voiceDraftsTable = defineJsonTable<Attachment>('voice_drafts');

/** By message id. */
export const playedVoiceMessagesTable = defineJsonTable<true>('played_voice_messages');
