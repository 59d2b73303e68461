import { DISPLAY_NAME_MAX_LENGTH } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/ui/CardRow';
import { NameDialog } from '@/components/ui/NameDialog';
import { useProfileUpdate } from '@/hooks/account/useProfileUpdate';

export function DisplayNameRow({ displayName }: { displayName: string }): ReactNode {
  const { t } = useTranslation();
  const update = useProfileUpdate();
  const [isEditing, setIsEditing] = useState(false);

  function closeDialog(): void {
    setIsEditing(false);
  }

  return (
    <>
      <CardRow icon="person" label={t('account.name')} value={displayName} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <NameDialog
          title={t('auth.signUp.name')}
          label={t('account.name')}
          initialName={displayName}
          maxLength={DISPLAY_NAME_MAX_LENGTH}
          mutation={update}
          onSubmit={(name) => update.mutate({ displayName: name }, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
