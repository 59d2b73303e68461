import type { UserProfile } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { MenuItem } from '@/components/ui/Menu';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowError } from '@/hooks/app/useToast';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { useRemoveGroupMember, useTransferGroupOwnership } from '@/hooks/groups/useGroupMutations';

interface MemberActionsProps {
  conversationId: string;
  /** The menu is open while this is set. */
  selectedMember: UserProfile | undefined;
  onMenuClose: () => void;
}

/** The owner's menu for another member, and the confirmation that follows it. */
export function MemberActions({ conversationId, selectedMember, onMenuClose }: MemberActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showError = useShowError();
  const getUserName = useGetUserName();
  const [choice, setChoice] = useState<{ action: 'transfer' | 'remove'; member: UserProfile }>();
  const mutations = {
    transfer: useTransferGroupOwnership(conversationId),
    remove: useRemoveGroupMember(conversationId),
  };

  function buildMenuItems(member: UserProfile): MenuItem[] {
    return [
      {
        icon: 'person',
        label: t('groups.member.viewProfile'),
        onPress: () => navigation.navigate('Profile', { userId: member.id }),
      },
      { icon: 'vpn-key', label: t('groups.transfer.action'), onPress: () => setChoice({ action: 'transfer', member }) },
      {
        icon: 'person-remove',
        label: t('groups.remove.action'),
        isDestructive: true,
        onPress: () => setChoice({ action: 'remove', member }),
      },
    ];
  }

  return (
    <>
      {selectedMember && (
        <MenuSheet title={getUserName(selectedMember)} items={buildMenuItems(selectedMember)} onClose={onMenuClose} />
      )}
      {choice && (
        <ConfirmDialog
          title={t(`groups.${choice.action}.title`, { name: getUserName(choice.member) })}
          description={t(`groups.${choice.action}.description`)}
          confirmLabel={t(`groups.${choice.action}.confirm`)}
          isDestructive={choice.action === 'remove'}
          onConfirm={() => mutations[choice.action].mutate(choice.member.id, { onError: showError })}
          onClose={() => setChoice(undefined)}
        />
      )}
    </>
  );
}
