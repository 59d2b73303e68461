import type { Contact } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useCategories } from '@/hooks/contacts/useCategories';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { useOpenDirectChat } from '@/hooks/contacts/useOpenDirectChat';

import { HighlightedText } from './HighlightedText';

export function ContactResultRow({ contact, query }: { contact: Contact; query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getUserName = useGetUserName();
  const openDirectChat = useOpenDirectChat();
  const { user, nickname, categoryId } = contact;
  const categoryName = useCategories().data?.find(({ id }) => id === categoryId)?.name ?? t('contacts.friends');
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={<HighlightedText text={getUserName(user)} query={query} />}
      // Under a nickname, the real name may be what matched.
      subtitle={nickname ? <HighlightedText text={user.displayName} query={query} /> : categoryName}
      actions={
        <View className="-me-2.5">
          <IconButton
            icon="info-outline"
            size={22}
            label={t('chats.options.viewProfile')}
            onPress={() => navigation.navigate('Profile', { userId: user.id })}
          />
        </View>
      }
      onPress={() => openDirectChat.mutate(user.id)}
    />
  );
}
