import type { UserProfile } from '@tern/protocol';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { selectUserProfile } from '@/stores/userStore';

/** Any user's profile, also offline. Undefined until this device has fetched it once. */
export function useUserProfile(userId: string | undefined): UserProfile | undefined {
  const { userDirectory } = useSession();
  useEffect(() => userDirectory.requestProfiles(userId ? [userId] : []), [userDirectory, userId]);
  return useStore(userDirectory.store, (state) => (userId ? selectUserProfile(state, userId) : undefined));
}
