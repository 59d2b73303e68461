import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { isWithinLength, MOMENT_COMMENT_MAX_LENGTH, type NewMomentComment } from '@tern/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useErrorText } from '@/hooks/app/useErrorText';
import { addMomentComment } from '@/services/api/moments';
import { refreshMoment } from '@/services/moments/momentQueries';

const UNSENT_TEXT_LIFETIME_MS = 24 * 60 * 60_000;

interface CommentForm {
  text: string;
  changeText: (text: string) => void;
  errorText: string | undefined;
  canSend: boolean;
  sendComment: () => void;
}

/** Unsent text survives a failed request, and returns when the post is opened again. */
export function useCommentForm(
  momentId: string,
  replyToCommentId: string | undefined,
  onSent: () => void,
): CommentForm {
  const { t } = useTranslation();
  const session = useSession();
  const { adapters, http, queryClient } = session;
  const queryKey = ['unsentComment', momentId];
  const { data: unsentText = '' } = useQuery<string>({ queryKey, queryFn: skipToken, gcTime: UNSENT_TEXT_LIFETIME_MS });
  const [text, setText] = useState(unsentText);
  const isTooLong = !isWithinLength(text.trim(), MOMENT_COMMENT_MAX_LENGTH);

  function changeText(changedText: string): void {
    setText(changedText);
    queryClient.setQueryData(queryKey, changedText);
  }

  const send = useMutation({
    mutationFn: (comment: NewMomentComment) =>
      addMomentComment(http, momentId, comment).finally(() => refreshMoment(session, momentId)),
    onSuccess(_result, comment) {
      // Keeps what was typed during the request.
      changeText(text.replace(comment.text, ''));
      onSent();
    },
  });
  const sendErrorText = useErrorText(send.error);

  return {
    text,
    changeText,
    errorText: isTooLong ? t('moments.comments.tooLong', { max: MOMENT_COMMENT_MAX_LENGTH }) : sendErrorText,
    canSend: text.trim() !== '' && !isTooLong && !send.isPending,
    sendComment() {
      // A retry keeps its id, in case only the response was lost.
      const id = send.isError && send.variables.text === text ? send.variables.id : adapters.crypto.createUuid();
      send.mutate({ id, text, replyToCommentId });
    },
  };
}
