import type { MentionRange } from '@/utils/composerInput';

import { defineJsonTable } from './jsonTable';

export interface Draft {
  /** Empty in a draft that has only `replyToSeq`. */
  text: string;
  mentions?: MentionRange[];
  replyToSeq?: number;
}

export const draftsTable = defineJsonTable<Draft>('drafts');
