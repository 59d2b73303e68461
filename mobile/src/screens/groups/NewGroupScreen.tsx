import {
  GROUP_MAX_MEMBER_COUNT,
  GROUP_MIN_INVITEE_COUNT,
  GROUP_NAME_MAX_LENGTH,
  groupNameSchema,
  type UserProfile,
} from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InviteePicker } from '@/components/groups/InviteePicker';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useShowError } from '@/hooks/app/useToast';
import { useCreateGroup } from '@/hooks/groups/useGroupMutations';
import type { ScreenProps } from '@/navigation/routes';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const [selectedUsers, setSelectedUsers] = useState<UserProfile[]>([]);
  const [name, setName] = useState('');
  const isNameValid = groupNameSchema.safeParse(name).success;
  const creation = useCreateGroup();
  const hasChanges = name.trim() !== '' || selectedUsers.length > 0;
  const hasEnoughUsers = selectedUsers.length >= GROUP_MIN_INVITEE_COUNT;
  const subtitle = hasEnoughUsers
    ? t('groups.selectedCount', { count: selectedUsers.length })
    : t('groups.create.hint');

  function submitGroup(): void {
    creation.mutate(
      { name, userIds: selectedUsers.map((user) => user.id) },
      { onSuccess: (conversationId) => navigation.replace('Conversation', { conversationId }), onError: showError },
    );
  }

  return (
    <Screen hasBottomInset={false} header={<Header title={t('groups.create.title')} subtitle={subtitle} />}>
      <InviteePicker
        selectedUsers={selectedUsers}
        maxCount={GROUP_MAX_MEMBER_COUNT - 1}
        onChange={setSelectedUsers}
        submitButton={{
          label: t('groups.create.submit'),
          isDisabled: !hasEnoughUsers || !isNameValid,
          isBusy: creation.isPending,
          onPress: submitGroup,
        }}
      >
        <View className="px-4 pt-3">
          <TextField
            value={name}
            onChangeText={setName}
            error={isNameValid ? undefined : t('groups.create.nameTooLong', { maxLength: GROUP_NAME_MAX_LENGTH })}
            icon="groups"
            label={t('groups.create.name')}
            autoComplete="off"
            returnKeyType="done"
          />
        </View>
      </InviteePicker>
      <UnsavedChangesGuard hasChanges={hasChanges && !creation.isPending && !creation.isSuccess} />
    </Screen>
  );
}
