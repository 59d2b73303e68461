import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';
import { useFailedMessageCount, useOutbox } from '@/hooks/chats/useOutbox';

/** Offers to retry every failed message once there is a connection. */
export function UnsentBanner(): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const failedCount = useFailedMessageCount();
  if (useConnectionStatus() !== 'online' || failedCount === 0) {
    return null;
  }
  return (
    <Pressable
      role="button"
      onPress={() => outbox.retryFailedMessages()}
      className="min-h-11 flex-row items-center justify-center gap-2 bg-danger-soft px-4 py-1 active:opacity-70"
    >
      <Icon name="refresh" size={18} color="danger-strong" />
      <Text variant="preview" weight="medium" color="danger-strong" className="shrink">
        {t('chats.retryAll', { count: failedCount })}
      </Text>
    </Pressable>
  );
}
