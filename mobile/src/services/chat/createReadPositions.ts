import { pendingReadsTable } from '@/database/conversations';
import { selectConversation, selectReadSeq } from '@/stores/chatSelectors';

import type { SessionCore } from '../session/SessionCore';

export interface ReadPositions {
  /** Shows at once, and is kept and sent on every connect until a catch-up confirms it. */
  markRead: (conversationId: string, seq: number) => void;
}

export function createReadPositions({ chatStore, connection, database, scope }: SessionCore): ReadPositions {
  function sendReadPosition(conversationId: string, seq: number): void {
    scope.runInBackground(connection.sendEvent('conversation:read', { conversationId, seq }));
  }

  connection.onConnect(() => {
    for (const [conversationId, seq] of Object.entries(chatStore.getState().pendingReadSeqs)) {
      sendReadPosition(conversationId, seq);
    }
  });

  return {
    markRead(conversationId, seq) {
      const state = chatStore.getState();
      const conversation = selectConversation(state, conversationId);
      if (!conversation || seq <= selectReadSeq(state, conversation)) {
        return;
      }
      chatStore.setState({ pendingReadSeqs: { ...state.pendingReadSeqs, [conversationId]: seq } });
      scope.runInBackground(
        database.write((sqlite) => pendingReadsTable.saveValues(sqlite, { [conversationId]: seq })),
      );
      sendReadPosition(conversationId, seq);
    },
  };
}
