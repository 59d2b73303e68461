import { DISPLAY_NAME_MAX_LENGTH } from '@tern/protocol';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressAndPasswordFields } from '@/components/auth/AddressAndPasswordFields';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { FormScreen } from '@/components/auth/FormScreen';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { SwitchField } from '@/components/ui/SwitchField';
import { TextField } from '@/components/ui/TextField';
import { isPhoneInput } from '@/hooks/auth/addressInput';
import { useSignUpForm } from '@/hooks/auth/useSignUpForm';
import type { ScreenProps } from '@/navigation/routes';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSubmitting, errorText } = useSignUpForm(route.params.address);
  const address = useWatch({ control: form.control, name: 'address' });

  return (
    <FormScreen>
      <AuthHeading signUpStep={1} title={t('auth.signUp.title')}>
        {t('auth.signUp.description')}
      </AuthHeading>
      <View className="gap-3">
        <Controller
          control={form.control}
          name="displayName"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('auth.signUp.name')}
              icon="person"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.invalid ? t('auth.invalid.name', { max: DISPLAY_NAME_MAX_LENGTH }) : undefined}
              autoCapitalize="words"
              autoComplete="name"
              textContentType="name"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('address')}
            />
          )}
        />
        <FormProvider {...form}>
          <AddressAndPasswordFields passwordLabel={t('auth.password')} isNewPassword onSubmit={submitForm} />
        </FormProvider>
        {isPhoneInput(address) && (
          <Controller
            control={form.control}
            name="discoverableByPhone"
            render={({ field }) => (
              <SwitchField label={t('auth.signUp.discoverable')} value={field.value} onChange={field.onChange} />
            )}
          />
        )}
      </View>
      <InlineError text={errorText} />
      <Button label={t('common.continue')} isBusy={isSubmitting} onPress={submitForm} className="mt-6" />
    </FormScreen>
  );
}
