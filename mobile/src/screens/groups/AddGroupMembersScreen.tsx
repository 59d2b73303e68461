import { GROUP_MAX_MEMBER_COUNT, type UserProfile } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteePicker } from '@/components/groups/InviteePicker';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useShowError } from '@/hooks/app/useToast';
import { useGroupMembers } from '@/hooks/groups/useGroupMembers';
import { useAddGroupMembers } from '@/hooks/groups/useGroupMutations';
import type { ScreenProps } from '@/navigation/routes';

export function AddGroupMembersScreen({ route, navigation }: ScreenProps<'AddGroupMembers'>): ReactNode {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const showError = useShowError();
  const membersQuery = useGroupMembers(conversationId);
  const addition = useAddGroupMembers(conversationId);
  const [selectedUsers, setSelectedUsers] = useState<UserProfile[]>([]);
  const subtitle = t('groups.selectedCount', { count: selectedUsers.length });

  function submitMembers(): void {
    const userIds = selectedUsers.map((user) => user.id);
    addition.mutate(userIds, { onSuccess: () => navigation.goBack(), onError: showError });
  }

  return (
    <Screen hasBottomInset={false} header={<Header title={t('groups.info.addMembers')} subtitle={subtitle} />}>
      {membersQuery.data ? (
        <InviteePicker
          selectedUsers={selectedUsers}
          members={membersQuery.data}
          maxCount={GROUP_MAX_MEMBER_COUNT - membersQuery.data.length}
          onChange={setSelectedUsers}
          submitButton={{
            label: t('groups.info.add'),
            isDisabled: selectedUsers.length === 0,
            isBusy: addition.isPending,
            onPress: submitMembers,
          }}
        />
      ) : (
        <QueryFallback query={membersQuery} />
      )}
      <UnsavedChangesGuard hasChanges={selectedUsers.length > 0 && !addition.isPending && !addition.isSuccess} />
    </Screen>
  );
}
