import { countGraphemes, FRIEND_REQUEST_NOTE_MAX_LENGTH, friendRequestNoteSchema } from '@tern/protocol';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useErrorText } from '@/hooks/app/useErrorText';
import { useSendFriendRequest } from '@/hooks/contacts/useFriendRequests';
import { useStoredDraft } from '@/hooks/drafts/useStoredDraft';

export function FriendRequestForm({ toUserId }: { toUserId: string }): ReactNode {
  const { t } = useTranslation();
  const [note, setNote] = useStoredDraft('friendRequestNote', toUserId);
  const { mutate: sendRequest, isPending, error } = useSendFriendRequest(() => setNote(''));
  const isNoteValid = friendRequestNoteSchema.safeParse(note).success;

  return (
    <>
      <TextField
        label={t('contacts.relation.note')}
        icon="edit"
        value={note}
        onChangeText={setNote}
        returnKeyType="done"
        error={isNoteValid ? undefined : t('contacts.relation.noteTooLong', { max: FRIEND_REQUEST_NOTE_MAX_LENGTH })}
        trailing={
          <Text variant="caption" color="text-secondary" className="pe-2.5">
            {FRIEND_REQUEST_NOTE_MAX_LENGTH - countGraphemes(note)}
          </Text>
        }
      />
      <InlineError text={useErrorText(error)} />
      <Button
        label={t('contacts.relation.sendRequest')}
        icon="person-add"
        isDisabled={!isNoteValid}
        isBusy={isPending}
        onPress={() => sendRequest({ toUserId, note })}
        className="mt-3"
      />
    </>
  );
}
