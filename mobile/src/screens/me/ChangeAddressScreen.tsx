import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressAndPasswordFields } from '@/components/auth/AddressAndPasswordFields';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { FormScreen } from '@/components/auth/FormScreen';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { useChangeAddressForm } from '@/hooks/account/useChangeAddressForm';
import type { ScreenProps } from '@/navigation/routes';

export function ChangeAddressScreen({ route }: ScreenProps<'ChangeAddress'>): ReactNode {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { form, submitForm, isSubmitting, errorText } = useChangeAddressForm(kind);

  return (
    <FormScreen>
      <AuthHeading title={t(`account.changeAddress.${kind}.title`)}>
        {t(`account.changeAddress.${kind}.description`)}
      </AuthHeading>
      <FormProvider {...form}>
        <AddressAndPasswordFields
          addressKind={kind}
          passwordLabel={t('account.currentPassword')}
          onSubmit={submitForm}
        />
      </FormProvider>
      <InlineError text={errorText} />
      <Button label={t('account.sendCode')} isBusy={isSubmitting} onPress={submitForm} className="mt-6" />
    </FormScreen>
  );
}
