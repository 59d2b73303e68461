import { FlashList } from '@shopify/flash-list';
import { CALL_MAX_PARTICIPANTS, type CallMedia, type UserProfile } from '@tern/protocol';
import { xorBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SelectionTray } from '@/components/groups/SelectionTray';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoResults } from '@/components/ui/NoResults';
import { OptionRow } from '@/components/ui/OptionRow';
import { PickerFooter } from '@/components/ui/PickerFooter';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/hooks/app/useToast';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { useNameFilter } from '@/hooks/groups/useNameFilter';
import { MEDIA_ICONS } from '@/i18n/describeCallRecord';

const MAX_CALLEE_COUNT = CALL_MAX_PARTICIPANTS - 1;

interface CalleePickerProps {
  candidates: UserProfile[];
  media: CallMedia;
  onSubmit: (calleeIds: string[]) => void;
}

export function CalleePicker({ candidates, media, onSubmit }: CalleePickerProps): ReactNode {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const showToast = useShowToast();
  const [query, setQuery] = useState('');
  const [callees, setCallees] = useState<UserProfile[]>([]);
  const matches = candidates.filter(useNameFilter(query));
  const calleeIds = callees.map((callee) => callee.id);

  function toggleCallee(user: UserProfile): void {
    const nextCallees = xorBy(callees, [user], (callee) => callee.id);
    if (nextCallees.length > MAX_CALLEE_COUNT) {
      showToast(t('calls.picker.limit', { maxCount: MAX_CALLEE_COUNT }));
    } else {
      setCallees(nextCallees);
    }
  }

  if (candidates.length === 0) {
    return (
      <EmptyState icon="groups" title={t('calls.picker.emptyTitle')} description={t('calls.picker.emptyDescription')} />
    );
  }
  return (
    <>
      <View className="items-stretch gap-1 px-4 py-2">
        <SearchField label={t('calls.picker.search')} value={query} onChangeText={setQuery} />
        <Text variant="subtitle" color="text-secondary" className="self-start">
          {t('calls.picker.hint', { maxCount: MAX_CALLEE_COUNT })}
        </Text>
      </View>
      <FlashList
        data={matches}
        keyExtractor={(user) => user.id}
        renderItem={({ item: user }) => (
          <OptionRow
            type="checkbox"
            isSelected={calleeIds.includes(user.id)}
            leading={<Avatar user={user} size={44} />}
            title={getUserName(user)}

            onPress={() => toggleCallee(user)}
          />
        )}
        ListEmptyComponent={<NoResults query={query} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <PickerFooter>
        <SelectionTray users={callees} onRemove={toggleCallee} />
        <Button
          icon={MEDIA_ICONS[media]}
          label={t('calls.call')}
          isDisabled={callees.length === 0}
          onPress={() => onSubmit(calleeIds)}
        />
      </PickerFooter>
    </>
  );
}
