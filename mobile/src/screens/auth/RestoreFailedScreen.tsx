import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useSessionRecovery } from '@/hooks/app/useSessionRecovery';

export function RestoreFailedScreen(): ReactNode {
  const { t } = useTranslation();
  const { retryRestore, resetLocalData } = useSessionRecovery();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <ErrorState description={t('errors.storage')} onRetry={retryRestore} />
      <Text variant="callout" color="text-secondary" className="px-8 text-center">
        {t('errors.reset.hint')}
      </Text>
      <TextButton
        label={t('errors.reset.action')}
        onPress={() => setIsConfirming(true)}
        className="mb-4 self-center px-8"
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('errors.reset.title')}
          description={t('errors.reset.description')}
          confirmLabel={t('errors.reset.confirm')}
          onConfirm={resetLocalData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
