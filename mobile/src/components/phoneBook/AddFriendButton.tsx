import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useShowError } from '@/hooks/app/useToast';
import { useSendFriendRequest } from '@/hooks/contacts/useFriendRequests';

export function AddFriendButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const { mutate: sendRequest, isPending } = useSendFriendRequest();
  return (
    <Button
      label={t('contacts.phoneBook.add')}
      isSmall
      isBusy={isPending}
      onPress={() => sendRequest({ toUserId: userId, note: '' }, { onError: showError })}
    />
  );
}
