import { ACK_TIMEOUT_MS, ApiError } from '@tern/protocol';
import { keyBy } from 'es-toolkit';

import { outboxTable, type OutboxEntry } from '@/database/outbox';

import type { SessionCore } from '../session/SessionCore';

/** An entry appears on screen, and can leave, only after it is stored. */
export async function addOutboxEntry({ chatStore, database }: SessionCore, entry: OutboxEntry): Promise<void> {
  await database.write((connection) => outboxTable.saveValues(connection, { [entry.message.id]: entry }));
  chatStore.setState(({ outbox }) => ({ outbox: [...outbox, entry] }));
}

/** Changes the matching entries in the store at once, and in SQLite in the background. */
export function updateOutboxEntries(
  { chatStore, database, scope }: SessionCore,
  isMatch: (entry: OutboxEntry) => boolean,
  change: Partial<OutboxEntry>,
): void {
  const { outbox } = chatStore.getState();
  const matchingIds = new Set(outbox.filter(isMatch).map((entry) => entry.message.id));
  if (matchingIds.size === 0) {
    return;
  }
  chatStore.setState({
    outbox: outbox.map((entry) => (matchingIds.has(entry.message.id) ? { ...entry, ...change } : entry)),
  });

  scope.runInBackground(
    database.write(async (connection) => {
      // Reading the rows again keeps one that an earlier transaction cleared from being inserted anew.
      const storedEntries = Object.values(await outboxTable.selectAll(connection));
      const changedEntries = storedEntries
        .filter((entry) => matchingIds.has(entry.message.id))
        .map((entry) => ({ ...entry, ...change }));
      await outboxTable.saveValues(
        connection,
        keyBy(changedEntries, (entry) => entry.message.id),
      );
    }),
  );
}

/** Gives the conversation's `sending` entries the full timeout again. */
export function renewDeadlines(core: SessionCore, conversationId: string): void {
  updateOutboxEntries(
    core,
    ({ message, status }) => message.conversationId === conversationId && status === 'sending',
    {
      deadlineAt: core.adapters.clock.now() + ACK_TIMEOUT_MS,
    },
  );
}

export function failOutboxEntry(core: SessionCore, messageId: string, error: unknown): void {
  const errorCode = error instanceof ApiError ? error.code : undefined;
  updateOutboxEntries(core, (entry) => entry.message.id === messageId, { status: 'failed', errorCode });
}

/** The entry leaves the store at once, so that it cannot be sent while its row is being deleted. */
export async function deleteOutboxEntry({ chatStore, database }: SessionCore, messageId: string): Promise<void> {
  // Queued first, so that a read by a subscriber of the store runs after the deletion.
  const deletion = database.write((connection) => outboxTable.deleteValues(connection, [messageId]));
  chatStore.setState(({ outbox }) => ({ outbox: outbox.filter((entry) => entry.message.id !== messageId) }));
  await deletion;
}
