import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressField } from '@/components/auth/AddressField';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { PasswordField } from '@/components/auth/PasswordField';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Header } from '@/components/ui/Header';
import { InlineError } from '@/components/ui/InlineError';
import { Screen } from '@/components/ui/Screen';
import { useResetPasswordForm } from '@/hooks/auth/useResetPasswordForm';
import type { ScreenProps } from '@/navigation/routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSubmitting, errorText } = useResetPasswordForm(route.params.address);

  return (
    <Screen header={<Header />}>
      <FormScrollView className="max-w-form p-6">
        <AuthHeading title={t('auth.resetPassword.title')}>{t('auth.resetPassword.description')}</AuthHeading>
        <View className="gap-3">
          <Controller
            control={form.control}
            name="address"
            render={({ field, fieldState }) => (
              <AddressField field={field} isInvalid={fieldState.invalid} onSubmit={() => form.setFocus('password')} />
            )}
          />
          <Controller
            control={form.control}
            name="password"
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
        </View>
        <InlineError text={errorText} />
        <Button label={t('common.continue')} isBusy={isSubmitting} onPress={submitForm} className="mt-6" />
      </FormScrollView>
    </Screen>
  );
}
