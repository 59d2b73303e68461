import type { Presence } from '@tern/protocol';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';
import { useServerNow, useTimeFormatter } from '@/hooks/app/useTime';

/** Undefined for a user who does not share it, and while this device cannot know it. */
export function usePresence(userId: string | undefined): Presence | undefined {
  const presence = useStore(useSession().presenceStore, (state) => (userId ? state[userId] : undefined));
  const isConnected = useConnectionStatus() === 'online';
  return isConnected || !presence?.isOnline ? presence : undefined;
}

/** "Online" or "Last seen …". */
export function usePresenceText(userId: string | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatLastSeen } = useTimeFormatter();
  const now = useServerNow();
  const presence = usePresence(userId);
  return presence && (presence.isOnline ? t('time.online') : formatLastSeen(presence.lastSeenAt, now));
}
