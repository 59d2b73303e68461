import type { UserProfile } from '@tern/protocol';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';

interface SelectionTrayProps {
  users: UserProfile[];
  onRemove: (user: UserProfile) => void;
}

/** The chosen people in the order of choosing. It scrolls to the newest, and a tap removes one. */
export function SelectionTray({ users, onRemove }: SelectionTrayProps): ReactNode {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const listRef = useRef<FlatList<UserProfile>>(null);
  return (
    <FlatList
      ref={listRef}
      horizontal
      data={users}
      keyExtractor={(user) => user.id}
      renderItem={({ item: user }) => (
        <Pressable
          role="button"
          aria-label={t('groups.picker.remove', { name: getUserName(user) })}
          onPress={() => onRemove(user)}
          className="w-14 py-1 active:opacity-70"
        >
          <Avatar user={user} size={44} />
          <View className="absolute end-1.5 top-0 size-5 items-center justify-center rounded-full bg-tile-slate">
            <Icon name="close" size={13} color="white" />
          </View>
        </Pressable>
      )}
      onContentSizeChange={() => listRef.current?.scrollToEnd()}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
    />
  );
}
