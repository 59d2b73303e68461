import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatRow } from '@/components/chats/ChatRow';
import { ActionRow } from '@/components/groups/ActionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAssistantGroups, useAssistantSummary, useMarkAssistantRead } from '@/hooks/groups/useAssistant';
import type { ScreenProps } from '@/navigation/routes';

export function GroupAssistantScreen({ navigation }: ScreenProps<'GroupAssistant'>): ReactNode {
  const { t } = useTranslation();
  const groups = useAssistantGroups();
  const { unreadCount } = useAssistantSummary();
  const markAllRead = useMarkAssistantRead();
  const addAction = {
    icon: 'add',
    label: t('groups.assistant.addGroups'),
    onPress: () => navigation.navigate('AddAssistantGroups'),
  } as const;
  const markAllReadButton = unreadCount > 0 && (
    <TextButton label={t('groups.assistant.markAllRead')} variant="preview" onPress={markAllRead} className="pe-2.5" />
  );

  return (
    <Screen header={<Header title={t('groups.assistant.title')} actions={markAllReadButton} />}>
      {groups.length === 0 ? (
        <EmptyState
          icon="inbox"
          title={t('groups.assistant.emptyTitle')}
          description={t('groups.assistant.emptyDescription')}
          action={addAction}
        />
      ) : (
        <FlashList
          data={groups}
          keyExtractor={(conversation) => conversation.id}
          renderItem={({ item }) => <ChatRow conversation={item} />}
          ListHeaderComponent={
            <View className="mx-4 mb-1 mt-3 flex-row items-center gap-3 rounded-2xl bg-primary-soft px-3.5 py-3">
              <Icon name="notifications-paused" size={22} color="link" />
              <Text variant="preview" className="flex-1">
                {t('groups.assistant.explanation')}
              </Text>
            </View>
          }
          ListFooterComponent={<ActionRow {...addAction} iconSize={48} />}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}
