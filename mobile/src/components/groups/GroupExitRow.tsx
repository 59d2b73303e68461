import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveRow } from '@/components/contacts/DestructiveRow';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowError } from '@/hooks/app/useToast';
import { useGroupMutation } from '@/hooks/groups/useGroupMutation';
import { dissolveGroup, leaveGroup } from '@/services/api/groups';

const ACTIONS = {
  leave: { icon: 'logout', sendRequest: leaveGroup },
  dissolve: { icon: 'group-off', sendRequest: dissolveGroup },
} as const;

interface GroupExitRowProps {
  conversationId: string;
  action: keyof typeof ACTIONS;
  /** Names the consequence in the confirmation. */
  description: string;
}

export function GroupExitRow({ conversationId, action, description }: GroupExitRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showError = useShowError();
  const { icon, sendRequest } = ACTIONS[action];
  const mutation = useGroupMutation(conversationId, sendRequest);

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <DestructiveRow
      icon={icon}
      label={t(`groups.${action}.action`)}
      dialog={{ title: t(`groups.${action}.title`), description, confirmLabel: t(`groups.${action}.confirm`) }}
      // Success unmounts this row, after which the callbacks of `mutate` would not run.
      onConfirm={() => void mutation.mutateAsync().then(closeScreen, showError)}
    />
  );
}
