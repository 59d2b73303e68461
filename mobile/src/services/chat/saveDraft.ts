import { omit } from 'es-toolkit';

import { draftsTable, type Draft } from '@/database/drafts';

import type { SessionCore } from '../session/SessionCore';

/** A draft without visible text is deleted. */
export function saveDraft({ chatStore, database, scope }: SessionCore, conversationId: string, draft: Draft): void {
  if (draft.text.trim() === '') {
    chatStore.setState(({ drafts }) => ({ drafts: omit(drafts, [conversationId]) }));
    scope.runInBackground(database.write((connection) => draftsTable.deleteValues(connection, [conversationId])));
  } else {
    chatStore.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: draft } }));
    scope.runInBackground(
      database.write((connection) => draftsTable.saveValues(connection, { [conversationId]: draft })),
    );
  }
}
