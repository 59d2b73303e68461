import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Moment, MomentComment } from '@tern/protocol';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BottomBar } from '@/components/ui/BottomBar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SendField } from '@/components/ui/SendField';
import { Text } from '@/components/ui/Text';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { useCommentForm } from '@/hooks/moments/useCommentForm';

import { CommentRow } from './CommentRow';
import { LikerNames } from './LikerNames';
import { MomentCard } from './MomentCard';

/** A post with all of its likers and comments, above the comment field. */
export function MomentThread({ moment, isCommenting }: { moment: Moment; isCommenting: boolean }): ReactNode {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const listRef = useRef<FlashListRef<MomentComment>>(null);
  const inputRef = useRef<TextInput>(null);
  const isMotionReduced = useReducedMotion();
  const { originalComment, setOriginalComment, ...form } = useCommentForm(moment, () => {
    Keyboard.dismiss();
    listRef.current?.scrollToEnd({ animated: !isMotionReduced });
  });

  function startComment(comment?: MomentComment): void {
    setOriginalComment(comment);
    inputRef.current?.focus();
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={moment.comments}
        keyExtractor={(comment) => comment.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <MomentCard moment={moment} onComment={() => startComment()}>
            {moment.likeCount > 0 && (
              <View className="mb-3 rounded-xl bg-input-background px-3 py-2.5">
                <LikerNames moment={moment} />
              </View>
            )}
          </MomentCard>
        }
        renderItem={({ item }) => (
          <CommentRow key={item.id} moment={moment} comment={item} onReply={() => startComment(item)} />
        )}
        ListEmptyComponent={
          <Text variant="preview" color="text-secondary" className="px-10 pt-8 text-center">
            {t('moments.comments.none')}
          </Text>
        }
        ListFooterComponent={<View className="h-4" />}
      />
      <BottomBar>
        {originalComment && (
          <View className="-mb-2 flex-row items-center gap-2 pe-1.5 ps-4">
            <Icon name="reply" size={20} color="link" />
            <Text variant="preview" weight="medium" color="link" numberOfLines={1} className="flex-1">
              {t('moments.comments.replyingTo', { name: getUserName(originalComment.author) })}
            </Text>
            <IconButton
              icon="close"
              size={20}
              label={t('moments.comments.cancelReply')}
              onPress={() => setOriginalComment(undefined)}
            />
          </View>
        )}
        <SendField
          ref={inputRef}
          autoFocus={isCommenting}
          label={t('moments.comments.placeholder')}
          sendLabel={t('moments.comments.send')}
          value={form.text}
          onChangeText={form.changeText}
          errorText={form.errorText}
          canSend={form.canSend}
          onSend={form.sendComment}
        />
      </BottomBar>
    </>
  );
}
