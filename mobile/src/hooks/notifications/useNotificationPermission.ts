import { useStore } from 'zustand';

import type { NotificationPermission } from '@/adapters/Notifications';
import { useSession } from '@/context/SessionContext';
import { useOpenSettings } from '@/hooks/app/useOpenSettings';

interface NotificationPermissionState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** Shows the system prompt, or opens Settings when that is no longer possible. */
  requestPermission: () => void;
  /** Whether Chats should offer notifications now. */
  isPromptVisible: boolean;
  dismissPrompt: () => void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications, scope } = useSession();
  const openSettings = useOpenSettings();
  const { permission } = useStore(notifications.store);
  const { isRelevant, isDismissed } = useStore(notifications.permissionPrompt.store);
  return {
    permission,
    requestPermission:
      permission === 'denied' ? openSettings : () => scope.runInBackground(notifications.requestPermission()),
    isPromptVisible: permission === 'undetermined' && isRelevant && !isDismissed,
    dismissPrompt: notifications.permissionPrompt.dismissPrompt,
  };
}
