import { DISPLAY_NAME_MAX_LENGTH } from '@tern/protocol';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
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
    <Screen header={<Header />}>
      <FormScrollView className="max-w-form p-6">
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
                label={t('auth.password')}
                isNew
                field={field}
                isInvalid={fieldState.invalid}
                onSubmit={submitForm}
              />
            )}
          />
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
      </FormScrollView>
    </Screen>
  );
}
