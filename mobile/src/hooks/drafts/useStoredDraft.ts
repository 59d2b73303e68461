import { useState } from 'react';

import { useSession } from '@/context/SessionContext';

/**
 * Like `useState('')`, but the value outlives the component and a restart, since the query cache is stored in SQLite.
 * Key the calling component by `id`.
 */
export function useStoredDraft(name: string, id: string): [value: string, setValue: (value: string) => void] {
  const { queryClient } = useSession();
  const queryKey = ['draft', name, id];
  const [value, setValue] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  function storeValue(changedValue: string): void {
    setValue(changedValue);
    if (changedValue === '') {
      queryClient.removeQueries({ queryKey });
    } else {
      queryClient.setQueryData(queryKey, changedValue);
    }
  }

  return [value, storeValue];
}
