import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { AddressBookAccess } from '@/adapters/AddressBook';
import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { matchPhoneBook, type PhoneBookMatch, type PhoneBookResult } from '@/services/friends/matchPhoneBook';

const RESULT_QUERY_KEY = ['phoneBookResult'];
// Four automatic runs a day keep an address book of 5,000 numbers within the server's daily limit.
const RESULT_LIFETIME_MS = 6 * 60 * 60_000;

interface StoredResult extends PhoneBookResult {
  access: AddressBookAccess;
  matchedAt: number;
}

export interface PhoneBookMatches {
  /** The result of the latest successful run, which is stored on the phone. */
  matches: PhoneBookMatch[] | undefined;
  isIncomplete: boolean;
  /** From 0 to 1 during a run, and otherwise undefined. */
  progress: number | undefined;
  error: Error | null;
  runMatch: () => void;
  extendLimitedAccess: () => void;
}

/** Runs the match on mount, unless there is a recent result for the same `access`. */
export function usePhoneBookMatches(access: 'granted' | 'limited'): PhoneBookMatches {
  const session = useSession();
  const { addressBook, clock } = session.adapters;
  const showError = useShowError();
  const [progress, setProgress] = useState(0);
  const { data: result } = useQuery<StoredResult>({ queryKey: RESULT_QUERY_KEY, queryFn: skipToken });
  const { mutate, isPending, error } = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: () => matchPhoneBook(session, setProgress),
    onSuccess: (newResult) =>
      session.queryClient.setQueryData<StoredResult>(RESULT_QUERY_KEY, {
        ...newResult,
        access,
        matchedAt: clock.now(),
      }),
  });

  const runMatchIfOutdated = useEffectEvent(() => {
    if (result?.access !== access || Math.abs(clock.now() - result.matchedAt) > RESULT_LIFETIME_MS) {
      mutate();
    }
  });
  useEffect(() => runMatchIfOutdated(), [access]);

  return {
    matches: result?.matches,
    isIncomplete: result?.isIncomplete ?? false,
    progress: isPending ? progress : undefined,
    error,
    runMatch: () => mutate(),
    extendLimitedAccess: () => void addressBook.extendLimitedAccess().then(() => mutate(), showError),
  };
}
