import type { CancelTimer } from '@/adapters/DeviceAdapters';

import { updateOutboxEntries } from './outboxEntries';
import type { SessionCore } from '../session/SessionCore';

/** Keeps one timer for the earliest deadline, which turns overdue entries from `sending` to `failed`. */
export function watchOutboxDeadlines(core: SessionCore): void {
  const { adapters, chatStore, scope } = core;
  let cancelTimer: CancelTimer | undefined;

  function scheduleTimer(): void {
    cancelTimer?.();
    const sendingEntries = chatStore.getState().outbox.filter((entry) => entry.status === 'sending');
    if (sendingEntries.length === 0) {
      return;
    }
    const deadlineAt = Math.min(...sendingEntries.map((entry) => entry.deadlineAt));
    cancelTimer = scope.setTimeout(
      () => {
        updateOutboxEntries(core, (entry) => entry.status === 'sending' && entry.deadlineAt <= deadlineAt, {
          status: 'failed',
        });
      },
      Math.max(0, deadlineAt - adapters.clock.now()),
    );
  }

  scheduleTimer();
  scope.addCleanup(
    chatStore.subscribe((state, previousState) => {
      if (state.outbox !== previousState.outbox) {
        scheduleTimer();
      }
    }),
  );
}
