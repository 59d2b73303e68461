import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { TextButton } from '@/components/ui/TextButton';
import { useServerStorageUsage } from '@/hooks/account/useStorageUsage';
import { formatFileSize } from '@/i18n/formatFileSize';

export function ServerStorageCard(): ReactNode {
  const { t } = useTranslation();
  const { data: usage, isError, refetch } = useServerStorageUsage();
  return (
    <Card title={t('me.storage.onServer')}>
      {usage ? (
        <CardRow
          icon="cloud"
          tileColor="tile-cyan"
          label={t('me.storage.uploadedFiles', { count: usage.fileCount })}
          value={formatFileSize(t, usage.sizeBytes)}
        />
      ) : (
        <CardRow
          icon={isError ? 'cloud-off' : 'cloud'}
          tileColor="tile-slate"
          label={t(isError ? 'common.loadFailed' : 'common.loading')}
          trailing={isError && <TextButton label={t('common.retry')} onPress={() => void refetch()} className="px-1" />}
        />
      )}
    </Card>
  );
}
