import { useMutation } from '@tanstack/react-query';
import type { AccountSettings } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { updateAccount } from '@/services/api/account';
import { ACCOUNT_QUERY_KEY } from '@/services/queries/queryKeys';

import { useAccount } from './useAccount';

type AccountSetting<Value> = [value: Value | undefined, setValue: (value: Value) => void];

/** A new value shows at once, and is rolled back with a toast if the server does not store it. */
export function useAccountSetting<Name extends keyof AccountSettings>(
  name: Name,
): AccountSetting<AccountSettings[Name]> {
  const { http, queryClient } = useSession();
  const settings: AccountSettings | undefined = useAccount().data;
  const update = useMutation({
    // Mutations of one scope run in order, so the last of several quick changes wins.
    scope: { id: 'accountSettings' },
    mutationFn: (value: AccountSettings[Name]) => updateAccount(http, { [name]: value }),
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
    onError: useShowError(),
  });
  return [update.isPending ? update.variables : settings?.[name], (value) => update.mutate(value)];
}
