import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import type { HttpClient } from '@/services/api/createHttpClient';

type GroupRequest<Value> = (http: HttpClient, conversationId: string, value: Value) => Promise<void>;

/** Sends one of the requests in `services/api/groups`, and succeeds once the cache shows its result. */
export function useGroupMutation<Value = void>(
  conversationId: string,
  sendRequest: GroupRequest<Value>,
): UseMutationResult<void, Error, Value> {
  const { http, sync } = useSession();
  return useMutation({
    async mutationFn(value: Value) {
      await sendRequest(http, conversationId, value);
      await sync.catchUp(conversationId);
    },
  });
}
