import { MutationObserver } from '@tanstack/query-core';

import { createPhone, getSession, restartApp, signIn } from '@/test/phoneFixture';

it('does not restore a mutation that was queued while a query was stored', async () => {
  const phone = await createPhone();
  const { queryClient } = await signIn(phone);
  const mutation = new MutationObserver(queryClient, {
    scope: { id: 'setting' },
    mutationFn: async (value: boolean) => queryClient.setQueryData(['setting'], value),
  });
  const otherMutation = new MutationObserver(queryClient, { scope: { id: 'setting' }, mutationFn: async () => null });
  await Promise.all([mutation.mutate(true), otherMutation.mutate()]);

  await restartApp(phone);

  expect(getSession(phone).queryClient.isMutating()).toBe(0);
});
