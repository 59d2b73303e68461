import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/context/AppContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';

/** Shows the profile behind each link that opens the app. Call it once, in a screen that stays mounted. */
export function useOpenProfileLinks(): void {
  const { store } = useAppServices().profileLinks;
  const navigation = useAppNavigation();
  const { pendingUserId } = useStore(store);

  useEffect(() => {
    if (pendingUserId) {
      store.setState({ pendingUserId: null });
      navigation.navigate('Profile', { userId: pendingUserId });
    }
  }, [navigation, pendingUserId, store]);
}
