import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Account, AccountUpdate } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { fetchAccount, updateAccount } from '@/services/api/account';
import { ACCOUNT_QUERY_KEY } from '@/services/queries/queryKeys';

export function useOwnUserId(): string {
  return useSession().credentials.userId;
}

export function useAccount(): UseQueryResult<Account> {
  const { http } = useSession();
  return useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: () => fetchAccount(http) });
}

export function useAccountUpdate(): UseMutationResult<Account, Error, AccountUpdate> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: (update: AccountUpdate) => updateAccount(http, update),
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
  });
}
