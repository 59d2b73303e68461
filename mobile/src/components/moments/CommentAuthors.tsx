import type { MomentComment, UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';

function UserName({ user }: { user: UserProfile }): ReactNode {
  const getUserName = useGetUserName();
  return (
    <Text variant="preview" weight="medium" color="link">
      {getUserName(user)}
    </Text>
  );
}

/** Inline text: "Aiko", or "Lucía to Aiko" for a reply. Names are components, so that Trans never parses them. */
export function CommentAuthors({ comment: { author, replyToUser } }: { comment: MomentComment }): ReactNode {
  if (!replyToUser) {
    return <UserName user={author} />;
  }
  return (
    <Trans
      i18nKey="moments.comments.replyAuthors"
      components={{ author: <UserName user={author} />, recipient: <UserName user={replyToUser} /> }}
    />
  );
}
