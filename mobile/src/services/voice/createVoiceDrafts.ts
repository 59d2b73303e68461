import type { Attachment, ContentDetails } from '@tern/protocol';
import { omit } from 'es-toolkit';

import { voiceDraftsTable } from '@/database/voice';

import type { VoiceContext } from './loadVoice';

/** A conversation has at most one recording that is neither sent nor deleted. */
export interface VoiceDrafts {
  saveDraft: (conversationId: string, attachment: Attachment) => Promise<void>;
  sendDraft: (conversationId: string, details?: ContentDetails) => Promise<void>;
  deleteDraft: (conversationId: string) => Promise<void>;
}

export function createVoiceDrafts({ database, store, outbox, transfers }: VoiceContext): VoiceDrafts {
  /** The draft leaves the store first, so a second tap finds none. It returns if `action` fails. */
  async function consumeDraft(conversationId: string, action: (draft: Attachment) => Promise<unknown>): Promise<void> {
    const draft = store.getState().drafts[conversationId];
    if (!draft) {
      return;
    }
    store.setState(({ drafts }) => ({ drafts: omit(drafts, [conversationId]) }));
    try {
      await action(draft);
    } catch (error) {
      await saveDraft(conversationId, draft);
      throw error;
    }
    await database.write((connection) => voiceDraftsTable.deleteValues(connection, [conversationId]));
  }

  async function saveDraft(conversationId: string, attachment: Attachment): Promise<void> {
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: attachment } }));
    await database.write((connection) => voiceDraftsTable.saveValues(connection, { [conversationId]: attachment }));
  }

  return {
    saveDraft,
    sendDraft: (conversationId, details) =>
      consumeDraft(conversationId, (draft) => outbox.sendImportedFile(conversationId, draft, { details })),
    deleteDraft: (conversationId) => consumeDraft(conversationId, (draft) => transfers.deleteFile(draft.id)),
  };
}
