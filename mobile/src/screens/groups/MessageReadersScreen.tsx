import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from '@/components/groups/MemberRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useMessageReaders } from '@/hooks/groups/useMessageReaders';
import type { ScreenProps } from '@/navigation/routes';

export function MessageReadersScreen({ route, navigation }: ScreenProps<'MessageReaders'>): ReactNode {
  const { t } = useTranslation();
  const query = useMessageReaders(route.params.conversationId, route.params.seq);
  const readers = query.data;
  const subtitle = readers?.length ? t('groups.memberCount', { count: readers.length }) : undefined;

  function renderContent(): ReactNode {
    if (!readers) {
      return <QueryFallback query={query} />;
    }
    if (readers.length === 0) {
      return (
        <EmptyState
          icon="done-all"
          title={t('groups.readers.emptyTitle')}
          description={t('groups.readers.emptyDescription')}
        />
      );
    }
    return (
      <FlashList
        data={readers}
        keyExtractor={(reader) => reader.id}
        renderItem={({ item }) => (
          <MemberRow member={item} onPress={() => navigation.navigate('Profile', { userId: item.id })} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }

  return <Screen header={<Header title={t('groups.readers.title')} subtitle={subtitle} />}>{renderContent()}</Screen>;
}
