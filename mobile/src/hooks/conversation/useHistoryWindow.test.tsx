import { QueryClientProvider } from '@tanstack/react-query';
import { HISTORY_PAGE_SIZE, pageCursorSchema } from '@tern/protocol';
import { renderHook, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import type { PropsWithChildren } from 'react';

import { SessionContext } from '@/context/SessionContext';
import { createPhone, signIn } from '@/test/phoneFixture';

import { useHistoryWindow } from './useHistoryWindow';

const ANCHOR_SEQ = 550;

async function renderHistoryWindow() {
  const phone = await createPhone();
  const { conversation, messages, router } = phone.server;
  range(800).forEach(() => phone.server.storeMessage());
  router.get('/conversations/:id/messages', (request, response) => {
    const cursor = pageCursorSchema.parse(request.query);
    const startIndex = 'afterSeq' in cursor ? cursor.afterSeq : cursor.beforeSeq - 1 - HISTORY_PAGE_SIZE;
    response.json({ messages: messages.slice(startIndex, startIndex + HISTORY_PAGE_SIZE), hasOlderMessages: true });
  });
  const session = await signIn(phone);
  const timeline = { messages: messages.slice(-200), hasOlderMessages: true };

  function SessionProvider({ children }: PropsWithChildren) {
    return (
      <SessionContext value={session}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </SessionContext>
    );
  }
  const { result, rerender } = renderHook(() => useHistoryWindow(conversation.id, ANCHOR_SEQ, timeline), {
    wrapper: SessionProvider,
  });

  function waitForPageCount(pageCount: number) {
    return waitFor(() => expect(result.current.history?.messages.length).toBe(pageCount * HISTORY_PAGE_SIZE));
  }
  await waitForPageCount(1);
  return { result, rerender, queryClient: session.queryClient, waitForPageCount };
}

it('keeps every page while older ones load', async () => {
  const { result, waitForPageCount } = await renderHistoryWindow();

  for (const pageCount of range(2, 11)) {
    result.current.loadOlderMessages();
    await waitForPageCount(pageCount);
  }

  expect(result.current.history?.messages.map(({ seq }) => seq)).toEqual(range(76, 576));
});

it('loads a page that is requested during a refetch', async () => {
  const { result, rerender, queryClient } = await renderHistoryWindow();
  void queryClient.invalidateQueries({ queryKey: ['historyWindow'] });
  rerender({});

  result.current.loadOlderMessages();

  await waitFor(() => expect(result.current.history?.messages).toHaveLength(2 * HISTORY_PAGE_SIZE));
});
