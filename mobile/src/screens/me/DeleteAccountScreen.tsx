import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CredentialField } from '@/components/account/CredentialField';
import { WarningList } from '@/components/account/WarningList';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { FormScreen } from '@/components/auth/FormScreen';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InlineError } from '@/components/ui/InlineError';
import { useDeleteAccountForm } from '@/hooks/account/useDeleteAccountForm';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSubmitting, errorText } = useDeleteAccountForm();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestConfirmation(): void {
    void form.handleSubmit(() => setIsConfirming(true))();
  }

  return (
    <FormScreen>
      <AuthHeading title={t('account.deleteAccount.title')}>{t('account.deleteAccount.description')}</AuthHeading>
      <WarningList
        warnings={[
          { icon: 'person-off', text: t('account.deleteAccount.profileWarning') },
          { icon: 'devices', text: t('account.deleteAccount.devicesWarning') },
          { icon: 'chat', text: t('account.deleteAccount.messagesWarning') },
        ]}
      />
      <View className="mt-6">
        <Controller
          control={form.control}
          name="credential"
          render={({ field, fieldState }) => (
            <CredentialField field={field} isInvalid={fieldState.invalid} onSubmit={requestConfirmation} />
          )}
        />
      </View>
      <InlineError text={errorText} />
      <Button
        label={t('account.deleteAccount.action')}
        variant="destructive"
        isBusy={isSubmitting}
        onPress={requestConfirmation}
        className="mt-4"
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('account.deleteAccount.confirmTitle')}
          description={t('account.deleteAccount.confirmDescription')}
          confirmLabel={t('common.delete')}
          onConfirm={submitForm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
}
