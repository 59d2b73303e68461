import type { UserProfile } from '@tern/protocol';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AvatarButton } from '@/components/ui/AvatarButton';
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
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<UserProfile>>(null);
  return (
    <FlatList
      ref={listRef}
      horizontal
      data={users}
      keyExtractor={(user) => user.id}
      renderItem={({ item: user }) => (
        <View className="w-14 py-1.5">
          <AvatarButton
            user={user}
            size={44}
            label={t('groups.picker.remove', { name: getUserName(user) })}
            onPress={() => onRemove(user)}
          />
          <View
            pointerEvents="none"
            className="absolute end-1.5 top-0 size-5 items-center justify-center rounded-full bg-tile-slate"
          >
            <Icon name="close" size={13} color="white" />
          </View>
        </View>
      )}
      onContentSizeChange={() => listRef.current?.scrollToEnd({ animated: !isMotionReduced })}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
    />
  );
}
