import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Moment } from '@tern/protocol';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COVER_SCROLL_DISTANCE, CoverControls } from '@/components/contacts/CoverControls';
import { ContentColumn } from '@/components/ui/ContentColumn';
import { Header } from '@/components/ui/Header';
import { loadNextPage, PagedListFooter } from '@/components/ui/PagedListFooter';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowError } from '@/hooks/app/useToast';
import { useUserName } from '@/hooks/contacts/useUserName';
import { useMomentList, useRefreshMomentList } from '@/hooks/moments/useMomentList';

import { EmptyMoments } from './EmptyMoments';
import { MomentRow } from './MomentRow';
import { MomentsCover } from './MomentsCover';
import { MomentsHeaderActions } from './MomentsHeaderActions';
import { MomentSkeleton } from './MomentSkeleton';
import { NewMomentsButton } from './NewMomentsButton';
import { PostingStatus } from './PostingStatus';

function renderMoment({ item }: { item: Moment }): ReactElement {
  return (
    <ContentColumn>
      <MomentRow moment={item} />
    </ContentColumn>
  );
}

/** A whole screen of posts under a cover: the feed, or the timeline of `authorId`. */
export function MomentList({ authorId }: { authorId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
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
  useScrollToTop(listRef);

  const cover = (
    <MomentsCover
      userId={userId}
      onUserPress={() => navigation.navigate(isFeed ? 'UserMoments' : 'Profile', { userId }, { pop: true })}
    >
      {isAtTop && (
        <CoverControls
          title={t('moments.title')}
          hasBackButton={!isFeed}
          actions={isOwnList && <MomentsHeaderActions variant="overlay" />}
        />
      )}
    </MomentsCover>
  );

  return (
    <View className="flex-1 bg-background">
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
            <ContentColumn>
              {isOwnList && <PostingStatus onOpenDraft={() => navigation.navigate('ComposeMoment')} />}
            </ContentColumn>
          </>
        }
        ListEmptyComponent={
          <ContentColumn>
            {query.data ? (
              <EmptyMoments userId={userId} />
            ) : (
              <QueryFallback query={query} skeleton={<MomentSkeleton postCount={3} />} />
            )}
          </ContentColumn>
        }
        ListFooterComponent={<PagedListFooter query={query} />}
        refreshing={refresh.isPending}
        progressViewOffset={insets.top}
        onRefresh={() => refresh.mutate(undefined, { onError: showError })}
        onEndReached={() => void loadNextPage(query)}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < COVER_SCROLL_DISTANCE)}
      />
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0">
        {!isAtTop && (
          <Header
            title={authorName ?? t('moments.title')}
            hasBackButton={!isFeed}
            actions={isOwnList && <MomentsHeaderActions variant="plain" />}
          />
        )}
        {isFeed && (
          <NewMomentsButton
            isAtTop={isAtTop}
            onPress={() => listRef.current?.scrollToTop({ animated: !isMotionReduced })}
          />
        )}
      </View>
    </View>
  );
}
