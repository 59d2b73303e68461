import { GROUP_NAME_MAX_LENGTH } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameDialog } from '@/components/ui/NameDialog';
import { useRenameGroup } from '@/hooks/groups/useGroupMutations';

interface RenameGroupDialogProps {
  conversationId: string;
  currentName: string;
  onClose: () => void;
}

export function RenameGroupDialog({ conversationId, currentName, onClose }: RenameGroupDialogProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useRenameGroup(conversationId);
  return (
    <NameDialog
      title={t('groups.rename.title')}
      label={t('groups.rename.name')}
      hint={t('groups.rename.hint')}
      initialName={currentName}
      maxLength={GROUP_NAME_MAX_LENGTH}
      isOptional
      mutation={mutation}
      onSubmit={(name) => mutation.mutate(name, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
