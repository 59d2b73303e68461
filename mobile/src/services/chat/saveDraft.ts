import { omit } from 'es-toolkit';

import { draftsTable, type Draft } from '@/database/drafts';

import type { SessionCore } from '../session/SessionCore';

/** Merges `change` into the conversation's draft. A draft with neither visible text nor a reply is deleted. */
export function saveDraft(
  { chatStore, database, scope }: SessionCore,
  conversationId: string,
  change: Partial<Draft>,
): void {
  const { text = '', ...fields } = { ...chatStore.getState().drafts[conversationId], ...change };
  const draft: Draft = { ...fields, text: text.trim() === '' ? '' : text };
  if (draft.text === '' && draft.replyToSeq === undefined) {
    chatStore.setState(({ drafts }) => ({ drafts: omit(drafts, [conversationId]) }));
    scope.runInBackground(database.write((connection) => draftsTable.deleteValues(connection, [conversationId])));
  } else {
    chatStore.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: draft } }));
    scope.runInBackground(
      database.write((connection) => draftsTable.saveValues(connection, { [conversationId]: draft })),
    );
  }
}
