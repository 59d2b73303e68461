import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CredentialField } from '@/components/account/CredentialField';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { FormScreen } from '@/components/auth/FormScreen';
import { PasswordField } from '@/components/auth/PasswordField';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { useChangePasswordForm } from '@/hooks/account/useChangePasswordForm';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSubmitting, errorText } = useChangePasswordForm();

  return (
    <FormScreen>
      <AuthHeading title={t('account.changePassword.title')}>{t('account.changePassword.description')}</AuthHeading>
      <Controller
        control={form.control}
        name="credential"
        render={({ field, fieldState }) => (
          <CredentialField field={field} isInvalid={fieldState.invalid} onSubmit={() => form.setFocus('newPassword')} />
        )}
      />
      <Controller
        control={form.control}
        name="newPassword"
        render={({ field, fieldState }) => (
          <PasswordField
            label={t('auth.newPassword')}
            isNew
            field={field}
            isInvalid={fieldState.invalid}
            onSubmit={submitForm}
          />
        )}
      />
      <InlineError text={errorText} />
      <Button label={t('account.changePassword.action')} isBusy={isSubmitting} onPress={submitForm} className="mt-6" />
    </FormScreen>
  );
}
