import type { ReactNode } from 'react';

import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

import { NotificationPermissionCard } from './NotificationPermissionCard';

export function NotificationPrompt(): ReactNode {
  const { isPromptVisible, dismissPrompt } = useNotificationPermission();
  return isPromptVisible && <NotificationPermissionCard onDismiss={dismissPrompt} />;
}
