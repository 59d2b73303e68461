import { NICKNAME_MAX_LENGTH, type Contact } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/ui/CardRow';
import { NameDialog } from '@/components/ui/NameDialog';
import { useUpdateContact } from '@/hooks/contacts/useContactMutations';

export function NicknameRow({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateContact(contact.user.id);
  const [isEditing, setIsEditing] = useState(false);

  function closeDialog(): void {
    setIsEditing(false);
  }

  return (
    <>
      <CardRow
        icon="edit"
        tileColor="tile-indigo"
        label={t('contacts.nickname.title')}
        value={contact.nickname ?? t('contacts.nickname.none')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NameDialog
          title={t('contacts.nickname.title')}
          label={t('contacts.nickname.title')}
          hint={t('contacts.nickname.hint')}
          initialName={contact.nickname ?? ''}
          maxLength={NICKNAME_MAX_LENGTH}
          isOptional
          mutation={update}
          onSubmit={(nickname) => update.mutate({ nickname: nickname || null }, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
