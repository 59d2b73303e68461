import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

/** Renders nothing while the system allows notifications. */
export function NotificationPermissionCard({ onDismiss }: { onDismiss?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === null || permission === 'granted') {
    return null;
  }
  return (
    <View className="mx-4 mb-1 mt-3 flex-row items-center rounded-2xl bg-primary-soft px-3.5 py-2.5">
      <Icon name={permission === 'denied' ? 'notifications-off' : 'notifications-active'} color="link" />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 ps-3">
        <View className="max-w-full grow">
          <Text variant="preview" weight="medium">
            {t(`notifications.permission.${permission}.title`)}
          </Text>
          <Text variant="subtitle" color="text-secondary">
            {t(`notifications.permission.${permission}.description`)}
          </Text>
        </View>
        <Button isSmall label={t(`notifications.permission.${permission}.action`)} onPress={requestPermission} />
      </View>
      {onDismiss && (
        <View className="-me-3">
          <IconButton icon="close" size={20} label={t('notifications.permission.dismiss')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}
