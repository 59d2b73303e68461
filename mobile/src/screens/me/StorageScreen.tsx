import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatStorageCard } from '@/components/account/ChatStorageCard';
import { PhoneStorageCard } from '@/components/account/PhoneStorageCard';
import { ServerStorageCard } from '@/components/account/ServerStorageCard';
import { SettingsScreen } from '@/components/account/SettingsScreen';
import { Button } from '@/components/ui/Button';
import { CardNote } from '@/components/ui/CardNote';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCacheClearing, usePhoneStorageUsage } from '@/hooks/account/useStorageUsage';
import { formatFileSize } from '@/i18n/formatFileSize';

export function StorageScreen(): ReactNode {
  const { t } = useTranslation();
  const usage = usePhoneStorageUsage();
  const clearing = useCacheClearing();
  const [isConfirming, setIsConfirming] = useState(false);
  const isCacheEmpty = usage.clearableBytes === 0;
  const size = formatFileSize(t, usage.clearableBytes);

  return (
    <SettingsScreen title={t('me.storage.title')}>
      <PhoneStorageCard usage={usage} />
      <Button
        label={isCacheEmpty ? t('me.storage.nothingToClear') : t('me.storage.clearCache', { size })}
        isDisabled={isCacheEmpty}
        isBusy={clearing.isPending}
        onPress={() => setIsConfirming(true)}
        className="mx-4 mt-3"
      />
      <CardNote>{t('me.storage.clearNote')}</CardNote>
      <ServerStorageCard />
      <ChatStorageCard />
      {isConfirming && (
        <ConfirmDialog
          title={t('me.storage.clearTitle', { size })}
          description={t('me.storage.clearDescription')}
          confirmLabel={t('me.storage.clear')}
          onConfirm={() => clearing.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SettingsScreen>
  );
}
