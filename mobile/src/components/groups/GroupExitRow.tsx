import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveRow } from '@/components/ui/DestructiveRow';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowError } from '@/hooks/app/useToast';
import { useExitGroup } from '@/hooks/groups/useGroupMutations';

interface GroupExitRowProps {
  conversationId: string;
  action: 'leave' | 'dissolve';
  /** Names the consequence in the confirmation. */
  description: string;
}

export function GroupExitRow({ conversationId, action, description }: GroupExitRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showError = useShowError();
  const mutation = useExitGroup(conversationId, action);

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <DestructiveRow
      icon={action === 'leave' ? 'logout' : 'group-off'}
      label={t(`groups.${action}.action`)}
      dialog={{ title: t(`groups.${action}.title`), description, confirmLabel: t(`groups.${action}.confirm`) }}
      // Success unmounts this row, after which the callbacks of `mutate` would not run.
      onConfirm={() => void mutation.mutateAsync().then(closeScreen, showError)}
    />
  );
}
