import type { Moment, MomentComment } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RichText } from '@/components/conversation/RichText';
import { TranslatedText } from '@/components/translation/TranslatedText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useDeleteComment } from '@/hooks/moments/useMoment';
import { useMomentTranslation } from '@/hooks/moments/useMomentTranslation';

import { AvatarLink } from './AvatarLink';
import { CommentAuthors } from './CommentAuthors';
import { InlineAction } from './InlineAction';
import { MomentAge } from './MomentAge';
import { TranslateButton } from './TranslateButton';

interface CommentRowProps {
  moment: Moment;
  comment: MomentComment;
  onReply: () => void;
}

/** Holds state, so a recycled row keys it by the comment's id. */
export function CommentRow({ moment, comment, onReply }: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const ownUserId = useOwnUserId();
  const deleteComment = useDeleteComment(moment.id);
  const translationState = useMomentTranslation(moment.id, comment.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isOwnComment = comment.author.id === ownUserId;
  const canDelete = isOwnComment || moment.author.id === ownUserId;

  return (
    <View testID="comment" className="flex-row gap-3 pb-1 pe-4 ps-6 pt-3">
      <AvatarLink user={comment.author} size={32} />
      <View className="flex-1">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="preview" color="text-secondary" className="shrink">
            <CommentAuthors comment={comment} />
          </Text>
          <MomentAge createdAt={comment.createdAt} />
        </View>
        <RichText message={{ kind: 'text', body: comment.text }} variant="callout" selectable />
        {translationState.translation && <TranslatedText translation={translationState.translation} />}
        <View className="mt-0.5 flex-row gap-4">
          {!isOwnComment && (
            <InlineAction label={t('moments.comments.reply')} color="text-secondary" onPress={onReply} />
          )}
          <TranslateButton source={comment} state={translationState} color="text-secondary" />
          {canDelete && (
            <InlineAction
              label={t('common.delete')}
              color="text-secondary"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
        </View>
      </View>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t('moments.comments.deleteTitle')}
          description={t('moments.comments.deleteDescription')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteComment(comment.id)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </View>
  );
}
