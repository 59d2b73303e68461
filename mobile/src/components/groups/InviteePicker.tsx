import type { UserProfile } from '@tern/protocol';
import { xorBy } from 'es-toolkit';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PickerFooter } from '@/components/ui/PickerFooter';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowToast } from '@/hooks/app/useToast';
import { useContacts } from '@/hooks/contacts/useContacts';

import { InviteeList } from './InviteeList';
import { SelectionTray } from './SelectionTray';

interface InviteePickerProps extends PropsWithChildren {
  selectedUsers: UserProfile[];
  /** They are not offered. */
  members?: UserProfile[];
  maxCount: number;
  submitButton: ButtonProps;
  onChange: (selectedUsers: UserProfile[]) => void;
}

/** Chooses friends for a group. `children` precede the search field. */
export function InviteePicker({
  selectedUsers,
  members = [],
  maxCount,
  submitButton,
  onChange,
  children,
}: InviteePickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const contactsQuery = useContacts();
  const [query, setQuery] = useState('');

  function toggleUser(user: UserProfile): void {
    const changedUsers = xorBy(selectedUsers, [user], ({ id }) => id);
    if (changedUsers.length > Math.max(maxCount, selectedUsers.length)) {
      showToast(t('errors.codes.group_full'));
    } else {
      onChange(changedUsers);
      setQuery('');
    }
  }

  if (!contactsQuery.data) {
    return <QueryFallback query={contactsQuery} />;
  }
  const memberIds = new Set(members.map((member) => member.id));
  const candidates = contactsQuery.data.filter((contact) => !memberIds.has(contact.user.id));
  if (candidates.length === 0 && selectedUsers.length === 0) {
    return (
      <EmptyState
        icon="group-add"
        title={contactsQuery.data.length === 0 ? t('groups.picker.emptyTitle') : t('groups.picker.allAddedTitle')}
        description={t('groups.picker.emptyDescription')}
        action={{
          label: t('groups.picker.emptyAction'),
          icon: 'person-add',
          onPress: () => navigation.navigate('AddFriend'),
        }}
      />
    );
  }
  return (
    <>
      {children}
      <View className="px-4 py-2">
        <SearchField label={t('groups.picker.search')} value={query} onChangeText={setQuery} />
      </View>
      <InviteeList contacts={candidates} query={query} selectedUsers={selectedUsers} onToggle={toggleUser} />
      <PickerFooter>
        <SelectionTray users={selectedUsers} onRemove={toggleUser} />
        <Button {...submitButton} />
      </PickerFooter>
    </>
  );
}
