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
import { useChangeAddressForm } from '@/hooks/account/useChangeAddressForm';
import type { ScreenProps } from '@/navigation/routes';

export function ChangeAddressScreen({ route }: ScreenProps<'ChangeAddress'>): ReactNode {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { form, submitForm, isSubmitting, errorText } = useChangeAddressForm(kind);

  return (
    <Screen header={<Header />}>
      <FormScrollView className="max-w-form p-6">
        <AuthHeading title={t(`account.changeAddress.${kind}.title`)}>
          {t(`account.changeAddress.${kind}.description`)}
        </AuthHeading>
        <View className="gap-3">
          <Controller
            control={form.control}
            name="address"
            render={({ field, fieldState }) => (
              <AddressField
                kind={kind}
                field={field}
                isInvalid={fieldState.invalid}
                onSubmit={() => form.setFocus('password')}
              />
            )}
          />
          <Controller
            control={form.control}
            name="password"
            render={({ field, fieldState }) => (
              <PasswordField
                label={t('account.currentPassword')}
                field={field}
                isInvalid={fieldState.invalid}
                onSubmit={submitForm}
              />
            )}
          />
        </View>
        <InlineError text={errorText} />
        <Button label={t('account.sendCode')} isBusy={isSubmitting} onPress={submitForm} className="mt-6" />
      </FormScrollView>
    </Screen>
  );
}
