import { useMutation } from '@tanstack/react-query';
import {
  isWithinLength,
  MOMENT_COMMENT_MAX_LENGTH,
  type Moment,
  type MomentComment,
  type NewMomentComment,
} from '@tern/protocol';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useErrorText } from '@/hooks/app/useErrorText';
import { useStoredDraft } from '@/hooks/drafts/useStoredDraft';
import { addMomentComment } from '@/services/api/moments';
import { refreshMoment } from '@/services/moments/momentQueries';

interface CommentForm {
  text: string;
  changeText: (text: string) => void;
  /** The comment that is being answered. */
  originalComment: MomentComment | undefined;
  setOriginalComment: (comment: MomentComment | undefined) => void;
  errorText: string | undefined;
  canSend: boolean;
  sendComment: () => void;
}

/** An unsent comment survives a failed request, leaving the post and a restart. */
export function useCommentForm({ id: momentId, comments }: Moment, onSent: () => void): CommentForm {
  const { t } = useTranslation();
  const session = useSession();
  const { adapters, http } = session;
  const [text, changeText] = useStoredDraft('commentText', momentId);
  const [originalCommentId, setOriginalCommentId] = useStoredDraft('originalCommentId', momentId);
  const originalComment = comments.find(({ id }) => id === originalCommentId);
  const isTooLong = !isWithinLength(text.trim(), MOMENT_COMMENT_MAX_LENGTH);

  const send = useMutation({
    mutationFn: (comment: NewMomentComment) =>
      addMomentComment(http, momentId, comment).finally(() => refreshMoment(session, momentId)),
    onSuccess(_result, comment) {
      // Keeps what was typed during the request.
      changeText(text.replace(comment.text, ''));
      setOriginalCommentId('');
      onSent();
    },
  });
  const sendErrorText = useErrorText(send.error);

  return {
    text,
    changeText,
    originalComment,
    setOriginalComment: (comment) => setOriginalCommentId(comment?.id ?? ''),
    errorText: isTooLong ? t('moments.comments.tooLong', { max: MOMENT_COMMENT_MAX_LENGTH }) : sendErrorText,
    canSend: text.trim() !== '' && !isTooLong && !send.isPending,
    sendComment() {
      // A retry keeps its id, in case only the response was lost.
      const id = send.isError && send.variables.text === text ? send.variables.id : adapters.crypto.createUuid();
      send.mutate({ id, text, replyToCommentId: originalComment?.id });
    },
  };
}
