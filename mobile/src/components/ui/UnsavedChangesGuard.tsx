import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/app/useAppNavigation';

import { ConfirmDialog } from './ConfirmDialog';

/** While `hasChanges`, asks for confirmation before the enclosing screen closes. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setPreventedAction(data.action));

  if (!preventedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('common.discardChanges.title')}
      description={t('common.discardChanges.description')}
      confirmLabel={t('common.discardChanges.confirm')}
      onConfirm={() => navigation.dispatch(preventedAction)}
      onClose={() => setPreventedAction(undefined)}
    />
  );
}
