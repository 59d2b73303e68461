import type { GroupSummary } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useGetGroupTitle } from '@/hooks/groups/useGetGroupTitle';

import { GroupAvatar } from './GroupAvatar';
import { RenameGroupDialog } from './RenameGroupDialog';

export function GroupHeading({ conversationId, group }: { conversationId: string; group: GroupSummary }): ReactNode {
  const { t } = useTranslation();
  const getGroupTitle = useGetGroupTitle();
  const isOwner = group.ownerId === useOwnUserId();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <View className="items-center px-4 pb-1 pt-5">
      <GroupAvatar group={group} size={86} />
      <View className={`mt-1 min-h-11 max-w-full flex-row items-center ${isOwner ? 'ps-11' : ''}`}>
        <Text role="heading" variant="profileName" weight="bold" numberOfLines={2} className="shrink text-center">
          {getGroupTitle(group)}
        </Text>
        {isOwner && (
          <IconButton icon="edit" size={18} label={t('groups.rename.title')} onPress={() => setIsRenaming(true)} />
        )}
      </View>
      <Text variant="preview" color="text-secondary" className="-mt-1 text-center">
        {group.status === 'active'
          ? t('groups.memberCount', { count: group.memberCount })
          : t(`groups.status.${group.status}`)}
      </Text>
      {isRenaming && (
        <RenameGroupDialog
          conversationId={conversationId}
          currentName={group.name}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}
