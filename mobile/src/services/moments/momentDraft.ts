import type { Attachment, MomentAudience, NewMoment } from '@tern/protocol';
import { isEqual } from 'es-toolkit';

import { defineSetting } from '@/database/settings';

export interface MomentDraft extends MomentAudience {
  text: string;
  photos: Attachment[];
  /** The requests sent so far, oldest first. The server may have stored any of them, although no response arrived. */
  attempts: NewMoment[];
}

export const EMPTY_DRAFT: MomentDraft = { text: '', photos: [], visibility: 'friends', categoryIds: [], attempts: [] };

export const draftSetting = defineSetting('momentDraft', EMPTY_DRAFT);

export function buildNewMoment({ text, photos, visibility, categoryIds }: MomentDraft, id: string): NewMoment {
  return { id, text, visibility, categoryIds, photoIds: photos.map((photo) => photo.id) };
}

/** Returns the last attempt, unless the draft has been edited since. */
export function findCurrentAttempt(draft: MomentDraft): NewMoment | undefined {
  const attempt = draft.attempts.at(-1);
  return attempt && isEqual(attempt, buildNewMoment(draft, attempt.id)) ? attempt : undefined;
}
