import type { FriendRequest } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useCloseFriendRequest } from '@/hooks/contacts/useFriendRequests';

/** The answers to a pending request, for a row layout. */
export function FriendRequestButtons({ request }: { request: FriendRequest }): ReactNode {
  const { t } = useTranslation();
  const { mutate: closeRequest, isPending } = useCloseFriendRequest(request.id);

  if (request.direction === 'sent') {
    return (
      <Button
        label={t('contacts.requests.withdraw')}
        variant="secondary"
        isSmall
        isBusy={isPending}
        onPress={() => closeRequest('withdrawn')}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="close"
        variant="neutral"
        label={t('contacts.requests.decline')}
        isDisabled={isPending}
        onPress={() => closeRequest('declined')}
      />
      <Button
        label={t('contacts.requests.accept')}
        isSmall
        isBusy={isPending}
        onPress={() => closeRequest('accepted')}
      />
    </>
  );
}
