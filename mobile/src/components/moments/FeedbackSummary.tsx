import { MOMENT_LIST_COMMENT_COUNT, MOMENT_LIST_LIKER_COUNT, type Moment } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLayoutDirection } from '@/i18n/LanguageContext';

import { CommentAuthors } from './CommentAuthors';
import { LikerNames } from './LikerNames';

/** Starts a line in the layout's direction, whatever the script of the name that follows. */
const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

/** The likers and latest comments under a post in a list. Renders nothing if there are none. */
export function FeedbackSummary({ moment, onPress }: { moment: Moment; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const directionMark = DIRECTION_MARKS[useLayoutDirection()];
  const { likeCount, commentCount } = moment;
  if (likeCount + commentCount === 0) {
    return null;
  }
  return (
    <Pressable
      role="link"
      onPress={onPress}
      className="mb-3 min-h-11 justify-center gap-0.5 rounded-xl bg-input-background px-3 py-2.5 active:opacity-70"
    >
      {likeCount > 0 && <LikerNames moment={moment} maxCount={MOMENT_LIST_LIKER_COUNT} />}
      {likeCount > 0 && commentCount > 0 && <View className="my-1 h-px bg-icon/15" />}
      {commentCount > MOMENT_LIST_COMMENT_COUNT && (
        <Text variant="preview" color="text-secondary">
          {t('moments.comments.viewAll', { count: commentCount })}
        </Text>
      )}
      {moment.comments.slice(-MOMENT_LIST_COMMENT_COUNT).map((comment) => (
        <Text key={comment.id} variant="preview" numberOfLines={3}>
          {directionMark}
          <CommentAuthors comment={comment} /> {isolateDirection(comment.text)}
        </Text>
      ))}
    </Pressable>
  );
}

/** Wraps `text` in Unicode isolates, so that it takes its direction from itself and not from the name before it. */
function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}
