import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { useOwnUserId } from '@/hooks/account/useAccount';
import type { ComposerState } from '@/hooks/conversation/useComposer';
import { useGroupMembers } from '@/hooks/groups/useGroupMembers';
import { useNameFilter } from '@/hooks/groups/useNameFilter';
import { findMentionQuery } from '@/utils/findMentionQuery';

import { MemberRow } from './MemberRow';

const MAX_HEIGHT_FRACTION = 0.25;

interface MentionPickerProps {
  conversationId: string;
  composer: ComposerState;
}

/** Lists the members who match the `@name` before the caret. */
export function MentionPicker({ conversationId, composer }: MentionPickerProps): ReactNode {
  const { t } = useTranslation();
  const ownUserId = useOwnUserId();
  const { height } = useWindowDimensions();
  const { data: members = [] } = useGroupMembers(conversationId);
  const range = findMentionQuery(composer.text, composer.selection.end);
  const matchesName = useNameFilter(range?.query ?? '');
  const matches = range ? members.filter((member) => member.id !== ownUserId && matchesName(member)) : [];

  if (
    !range ||
    matches.length === 0 ||
    composer.mentions.some(({ start, end }) => start <= range.start && range.start < end)
  ) {
    return null;
  }
  return (
    <View className="border-b border-border">
      <FlatList
        role="group"
        aria-label={t('groups.mentions.picker')}
        data={matches}
        keyExtractor={(member) => member.id}
        renderItem={({ item }) => (
          // The message must carry the member's own name, since a nickname is private.
          <MemberRow
            member={item}
            onPress={() => composer.insertMention({ userId: item.id, name: item.displayName }, range)}
          />
        )}
        keyboardShouldPersistTaps="always"
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION, marginBottom: -1 }}
      />
    </View>
  );
}
