import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

/** Precedes the preview of a row that has an unread mention. */
export function MentionMarker(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="preview" weight="medium" color="link" className="shrink-0">
      {t('groups.mentions.marker')}
    </Text>
  );
}
