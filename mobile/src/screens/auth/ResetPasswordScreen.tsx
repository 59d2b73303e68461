import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressAndPasswordFields } from '@/components/auth/AddressAndPasswordFields';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { FormScreen } from '@/components/auth/FormScreen';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { useResetPasswordForm } from '@/hooks/auth/useResetPasswordForm';
import type { ScreenProps } from '@/navigation/routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSubmitting, errorText } = useResetPasswordForm(route.params.address);

  return (
    <FormScreen>
      <AuthHeading title={t('auth.resetPassword.title')}>{t('auth.resetPassword.description')}</AuthHeading>
      <FormProvider {...form}>
        <AddressAndPasswordFields passwordLabel={t('auth.newPassword')} isNewPassword onSubmit={submitForm} />
      </FormProvider>
      <InlineError text={errorText} />
      <Button label={t('common.continue')} isBusy={isSubmitting} onPress={submitForm} className="mt-6" />
    </FormScreen>
  );
}
