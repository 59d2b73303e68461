import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressAndPasswordFields } from '@/components/auth/AddressAndPasswordFields';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { InlineError } from '@/components/ui/InlineError';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useSignInForm } from '@/hooks/auth/useSignInForm';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import type { ScreenProps } from '@/navigation/routes';

import logoImage from '../../../assets/logo.png';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSubmitting, errorText, requestCode, isRequestingCode } = useSignInForm();
  const isCompact = useIsShortWindow();
  const logoSize = isCompact ? 56 : 88;

  return (
    <Screen>
      <FormScrollView className="max-w-form px-6">
        <View className={`grow items-center justify-end ${isCompact ? 'py-4' : 'py-8'}`}>
          <Image source={logoImage} accessibilityLabel="" style={{ width: logoSize, height: logoSize }} />
          <Text role="heading" variant="display" weight="bold" className="mt-3.5">
            {t('common.appName')}
          </Text>
          <Text color="text-secondary" className="mt-1 text-center">
            {t('auth.tagline')}
          </Text>
        </View>

        <FormProvider {...form}>
          <AddressAndPasswordFields passwordLabel={t('auth.password')} onSubmit={submitForm} />
        </FormProvider>
        <InlineError text={errorText} />
        <TextButton
          label={t('auth.forgotPassword')}
          variant="preview"
          onPress={() => navigation.navigate('ResetPassword', { address: form.getValues('address') })}
          className="self-end"
        />
        <Button label={t('auth.signIn')} isBusy={isSubmitting} onPress={submitForm} className="mt-1" />

        <View className="my-4 flex-row items-center gap-3">
          <View className="h-px flex-1 bg-border" />
          <Text variant="subtitle" color="text-secondary">
            {t('auth.or')}
          </Text>
          <View className="h-px flex-1 bg-border" />
        </View>
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label={t('auth.getCode')}
            icon="pin"
            isSmall={isCompact}
            variant="secondary"
            isBusy={isRequestingCode}
            onPress={requestCode}
            className="grow"
          />
          <Button
            label={t('auth.linkByQr')}
            icon="qr-code-2"
            isSmall={isCompact}
            variant="secondary"
            onPress={() => navigation.navigate('LinkDevice')}
            className="grow"
          />
        </View>

        <View className="grow-[1.5] justify-end pb-4 pt-2">
          <View className="flex-row flex-wrap items-center justify-center gap-x-1">
            <Text variant="callout" color="text-secondary">
              {t('auth.newToTern')}
            </Text>
            <TextButton
              label={t('auth.createAccount')}
              onPress={() => navigation.navigate('SignUp', { address: form.getValues('address') })}
            />
          </View>
        </View>
      </FormScrollView>
    </Screen>
  );
}
