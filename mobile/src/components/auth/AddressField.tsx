import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useCapabilities } from '@/hooks/app/useCapabilities';
import { isPhoneInput, type AddressInput, type AddressKind } from '@/hooks/auth/addressInput';
import { useAppLanguage } from '@/i18n/LanguageContext';
import { getCountry } from '@/utils/countries';

import { CountrySheet } from './CountrySheet';

interface AddressFieldProps {
  field: { value: AddressInput; onChange: (value: AddressInput) => void; ref?: TextFieldProps['ref'] };
  /** Restricts the field to one kind of address. */
  kind?: AddressKind;
  hint?: string;
  isInvalid: boolean;
  onSubmit: () => void;
}

/** Takes an e-mail address, or a phone number if the server can send SMS. A national number gets a country picker. */
export function AddressField({
  field: { value, onChange, ref },
  kind,
  hint,
  isInvalid,
  onSubmit,
}: AddressFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickingCountry, setIsPickingCountry] = useState(false);
  const supportedKind = useCapabilities()?.sms ? 'phoneOrEmail' : 'email';
  const addressKind = kind ?? supportedKind;
  const isPhone = addressKind === 'phone' || (addressKind === 'phoneOrEmail' && isPhoneInput(value));
  const country = getCountry(value.country, useAppLanguage().language);

  const countryButton = (
    <Pressable
      role="button"
      aria-label={t('auth.country.change', { name: `${country.name} ${country.callingCode}` })}
      onPress={() => setIsPickingCountry(true)}
      className="-me-2 min-h-11 flex-row items-center active:opacity-60"
    >
      <Text writingDirection="ltr">{`${country.flag} ${country.callingCode}`}</Text>
      <Icon name="arrow-drop-down" />
    </Pressable>
  );

  return (
    <>
      <TextField
        ref={ref}
        label={t(`auth.${addressKind}`)}
        icon={isPhone ? 'phone' : 'alternate-email'}
        leading={isPhone && !value.text.includes('+') ? countryButton : undefined}
        value={value.text}
        onChangeText={(text) => onChange({ ...value, text })}
        error={isInvalid ? t(`auth.invalid.${addressKind}`) : undefined}
        hint={hint}
        isLeftToRight={isPhone}
        keyboardType={kind === 'phone' ? 'phone-pad' : 'email-address'}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={kind === 'phone' ? 'tel' : 'username'}
        textContentType={kind === 'phone' ? 'telephoneNumber' : 'username'}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
      />
      {isPickingCountry && (
        <CountrySheet
          onSelect={(code) => onChange({ ...value, country: code })}
          onClose={() => setIsPickingCountry(false)}
        />
      )}
    </>
  );
}
