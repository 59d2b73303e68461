import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryMemberOptions } from '@/components/categories/CategoryMemberOptions';
import { NoContacts } from '@/components/contacts/NoContacts';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { InlineError } from '@/components/ui/InlineError';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useErrorText } from '@/hooks/app/useErrorText';
import { useCategories } from '@/hooks/contacts/useCategories';
import { useSetCategoryMembers } from '@/hooks/contacts/useCategoryMutations';
import { useContacts } from '@/hooks/contacts/useContacts';
import type { ScreenProps } from '@/navigation/routes';

export function CategoryMembersScreen({ navigation, route }: ScreenProps<'CategoryMembers'>): ReactNode {
  const { categoryId } = route.params;
  const { t } = useTranslation();
  const contactsQuery = useContacts();
  const category = useCategories().data?.find(({ id }) => id === categoryId);
  const assignment = useSetCategoryMembers(categoryId);
  const [editedUserIds, setEditedUserIds] = useState<string[]>();
  const contacts = contactsQuery.data;
  const members = contacts?.filter((contact) => contact.categoryId === categoryId) ?? [];
  const memberUserIds = members.map((member) => member.user.id);
  const selectedUserIds = editedUserIds ?? memberUserIds;
  const hasChanges = xor(selectedUserIds, memberUserIds).length > 0;

  return (
    <Screen
      header={
        <Header
          title={category?.name}
          subtitle={t('contacts.categories.selectedCount', { count: selectedUserIds.length })}
          actions={
            <Button
              label={t('common.save')}
              isSmall
              isDisabled={!hasChanges}
              isBusy={assignment.isPending}
              onPress={() => assignment.mutate(selectedUserIds, { onSuccess: () => navigation.goBack() })}
              className="me-2.5"
            />
          }
        />
      }
    >
      <View className="px-4">
        <InlineError text={useErrorText(assignment.error)} />
      </View>
      {!contacts && <QueryFallback query={contactsQuery} />}
      {contacts?.length === 0 && <NoContacts />}
      {contacts && contacts.length > 0 && (
        <CategoryMemberOptions contacts={contacts} selectedUserIds={selectedUserIds} onChange={setEditedUserIds} />
      )}
      <UnsavedChangesGuard hasChanges={hasChanges && !assignment.isPending && !assignment.isSuccess} />
    </Screen>
  );
}
