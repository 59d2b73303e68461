import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { MessageContent } from '@tern/protocol';
import { xor } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ListRenderItemInfo } from 'react-native';

import { SavedMessagesAvatar } from '@/components/account/SavedMessagesAvatar';
import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { NoResults } from '@/components/ui/NoResults';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useForward, useForwardTargets, type ForwardTarget } from '@/hooks/conversation/useForward';
import { matchesQuery } from '@/utils/text';

const AVATAR_SIZE = 44;

interface ForwardSheetProps {
  /** Sent in order to each chosen chat. `getForwardedContents` makes them from messages. */
  contents: MessageContent[];
  onClose: () => void;
}

function TargetAvatar({ target }: { target: ForwardTarget }): ReactNode {
  switch (target.type) {
    case 'self':
      return <SavedMessagesAvatar size={AVATAR_SIZE} />;
    case 'friend':
      return <Avatar user={target.user} size={AVATAR_SIZE} />;
    case 'conversation':
      return <ConversationAvatar conversation={target.conversation} size={AVATAR_SIZE} />;
  }
}

export function ForwardSheet({ contents, onClose }: ForwardSheetProps): ReactNode {
  const { t } = useTranslation();
  const targets = useForwardTargets();
  const forward = useForward(contents);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const matchingTargets = targets.filter(({ title }) => matchesQuery(title, query));
  const selectedTargets = targets.filter(({ id }) => selectedIds.includes(id));
  const count = selectedTargets.length;

  function renderTarget({ item: target }: ListRenderItemInfo<ForwardTarget>): ReactElement {
    const isSelected = selectedIds.includes(target.id);
    return (
      <OptionRow
        type="checkbox"
        isSelected={isSelected}
        leading={<TargetAvatar target={target} />}
        title={target.title}

        onPress={() => setSelectedIds(xor(selectedIds, [target.id]))}
      />
    );
  }

  return (
    <Sheet title={t('messages.forward.title')} onClose={onClose}>
      <View className="px-4 pb-1">
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      </View>
      {matchingTargets.length === 0 ? (
        <NoResults query={query} />
      ) : (
        <BottomSheetFlatList data={matchingTargets} renderItem={renderTarget} keyboardShouldPersistTaps="handled" />
      )}
      <View className="border-t border-border px-4 py-3">
        <Button
          label={count === 0 ? t('messages.forward.choose') : t('messages.forward.send', { count })}
          isDisabled={count === 0}
          isBusy={forward.isPending}
          onPress={() => forward.mutate(selectedTargets, { onSuccess: onClose })}
        />
      </View>
    </Sheet>
  );
}
