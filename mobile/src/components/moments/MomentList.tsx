import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Moment } from '@tern/protocol';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, HEADER_HEIGHT } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { loadNextPage, PagedListFooter } from '@/components/ui/PagedListFooter';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowError } from '@/hooks/app/useToast';
import { useUserName } from '@/hooks/contacts/useUserName';
import { useMomentList, useRefreshMomentList } from '@/hooks/moments/useMomentList';

import { EmptyMoments } from './EmptyMoments';
import { MomentRow } from './MomentRow';
import { MOMENTS_COVER_HEIGHT, MomentsCover } from './MomentsCover';
import { MomentsHeaderActions } from './MomentsHeaderActions';
import { NewMomentsButton } from './NewMomentsButton';
import { PostingStatus } from './PostingStatus';

/** Past this scroll offset, a plain header replaces the controls on the cover. */
const COVER_SCROLL_DISTANCE = MOMENTS_COVER_HEIGHT - 2 * HEADER_HEIGHT;

function renderMoment({ item }: { item: Moment }): ReactElement {
  return <MomentRow moment={item} />;
}

/** A whole screen of posts under a cover: the feed, or the timeline of `authorId`. */
export function MomentList({ authorId }: { authorId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const showError = useShowError();
  const ownUserId = useOwnUserId();
  const authorName = useUserName(authorId);
  const query = useMomentList(authorId);
  const refresh = useRefreshMomentList(authorId);
  const listRef = useRef<FlashListRef<Moment>>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const isFeed = authorId === undefined;
  const userId = authorId ?? ownUserId;
  const isOwnList = userId === ownUserId;

  const cover = (
    <MomentsCover
      userId={userId}
      onUserPress={() => navigation.navigate(isFeed ? 'UserMoments' : 'Profile', { userId }, { pop: true })}
    >
      {isAtTop && (
        <>
          <View className="h-14 flex-row items-center gap-1.5 px-2.5">
            {!isFeed && (
              <IconButton
                icon="arrow-back"
                variant="overlay"
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            )}
            <Text
              role="heading"
              variant="profileName"
              weight="bold"
              color="white"
              numberOfLines={1}
              className="me-auto shrink px-1.5"
            >
              {t('moments.title')}
            </Text>
            {isOwnList && <MomentsHeaderActions variant="overlay" />}
          </View>
          <View className="ms-4 self-start overflow-hidden rounded-full">
            <OfflineBanner />
          </View>
          {isFocused && <StatusBar style="light" />}
        </>
      )}
    </MomentsCover>
  );

  return (
    <View className="flex-1 bg-background">
      <View
        className="w-full max-w-content flex-1 self-center"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <FlashList
          ref={listRef}
          testID="moment-list"
          data={query.data}
          keyExtractor={(moment) => moment.id}
          renderItem={renderMoment}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: isFeed ? 0 : insets.bottom }}
          ListHeaderComponent={
            <>
              {cover}
              {isOwnList && <PostingStatus onOpenDraft={() => navigation.navigate('ComposeMoment')} />}
            </>
          }
          ListEmptyComponent={query.data ? <EmptyMoments userId={userId} /> : <QueryFallback query={query} />}
          ListFooterComponent={<PagedListFooter query={query} />}
          refreshing={refresh.isPending}
          progressViewOffset={insets.top}
          onRefresh={() => refresh.mutate(undefined, { onError: showError })}
          onEndReached={() => void loadNextPage(query)}
          onEndReachedThreshold={2}
          onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < COVER_SCROLL_DISTANCE)}
        />
      </View>
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0">
        {!isAtTop && (
          <Header
            title={authorName ?? t('moments.title')}
            hasBackButton={!isFeed}
            actions={isOwnList && <MomentsHeaderActions variant="plain" />}
          />
        )}
        {isFeed && (
          <NewMomentsButton isAtTop={isAtTop} onPress={() => listRef.current?.scrollToTop({ animated: true })} />
        )}
      </View>
    </View>
  );
}
