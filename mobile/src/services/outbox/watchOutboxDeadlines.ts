import { ACK_TIMEOUT_MS } from '@tern/protocol';

import type { CancelTimer } from '@/adapters/DeviceAdapters';
import type { OutboxEntry } from '@/database/outbox';

import { updateOutboxEntries } from './outboxEntries';
import { getBlockedEntries, isUploading } from './outboxOrder';
import type { SessionCore } from '../session/SessionCore';

/** Keeps one timer for the earliest deadline, which turns overdue entries from `sending` to `failed`. */
export function watchOutboxDeadlines(core: SessionCore): void {
  const { adapters, chatStore, connection, scope } = core;
  let cancelTimer: CancelTimer | undefined;

  /** An upload has no deadline. A message that waits for one has a deadline only while the phone is offline. */
  function listTimedEntries(): OutboxEntry[] {
    const { outbox } = chatStore.getState();
    const blockedEntries = getBlockedEntries(outbox);
    const isOffline = connection.store.getState().status === 'offline';
    return outbox.filter(
      (entry) => entry.status === 'sending' && !isUploading(entry) && (isOffline || !blockedEntries.has(entry)),
    );
  }

  function failOverdueEntries(deadlineAt: number): void {
    const overdueEntries = new Set(listTimedEntries().filter((entry) => entry.deadlineAt <= deadlineAt));
    updateOutboxEntries(core, (entry) => overdueEntries.has(entry), { status: 'failed' });
  }

  function scheduleTimer(): void {
    cancelTimer?.();
    const timedEntries = listTimedEntries();
    if (timedEntries.length === 0) {
      return;
    }
    const maxDeadlineAt = adapters.clock.now() + ACK_TIMEOUT_MS;
    if (timedEntries.some((entry) => entry.deadlineAt > maxDeadlineAt)) {
      // The phone's clock was set back. The update calls `scheduleTimer` again.
      updateOutboxEntries(core, (entry) => entry.deadlineAt > maxDeadlineAt, { deadlineAt: maxDeadlineAt });
      return;
    }
    const deadlineAt = Math.min(...timedEntries.map((entry) => entry.deadlineAt));
    cancelTimer = scope.setTimeout(
      () => failOverdueEntries(deadlineAt),
      Math.max(0, deadlineAt - adapters.clock.now()),
    );
  }

  scope.addCleanup(
    chatStore.subscribe((state, previousState) => {
      if (state.outbox !== previousState.outbox) {
        scheduleTimer();
      }
    }),
  );
  scope.addCleanup(
    connection.store.subscribe((state, previousState) => {
      if (state.status !== previousState.status) {
        const blockedEntries = getBlockedEntries(chatStore.getState().outbox);
        updateOutboxEntries(core, (entry) => blockedEntries.has(entry), {
          deadlineAt: adapters.clock.now() + ACK_TIMEOUT_MS,
        });
        scheduleTimer();
      }
    }),
  );
  scheduleTimer();
}
