import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useNewMoments } from '@/hooks/moments/useNewMoments';

/** New posts never move a feed that is being read. Further down, this button announces them instead. */
export function NewMomentsButton({ isAtTop, onPress }: { isAtTop: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasNewMoments = useNewMoments(isAtTop);
  if (isAtTop || !hasNewMoments) {
    return null;
  }
  return (
    <Button
      label={t('moments.newMoments')}
      icon="arrow-upward"
      isSmall
      onPress={onPress}
      className="mt-2 self-center"
    />
  );
}
