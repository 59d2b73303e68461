import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

interface PasswordFieldProps {
  label: string;
  field: { value: string; onChange: (value: string) => void; ref?: TextFieldProps['ref'] };
  /** Shows the length rule, and lets a password manager suggest a password. */
  isNew?: boolean;
  isInvalid: boolean;
  onSubmit: () => void;
}

export function PasswordField({
  label,
  field: { value, onChange, ref },
  isNew = false,
  isInvalid,
  onSubmit,
}: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const error = isNew
    ? t('auth.invalid.newPassword', { min: PASSWORD_MIN_LENGTH, max: PASSWORD_MAX_LENGTH })
    : t('auth.invalid.password');
  return (
    <TextField
      ref={ref}
      label={label}
      icon="lock"
      value={value}
      onChangeText={onChange}
      hint={isNew ? t('auth.passwordHint', { min: PASSWORD_MIN_LENGTH }) : undefined}
      error={isInvalid ? error : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      textContentType={isNew ? 'newPassword' : 'password'}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility' : 'visibility-off'}
          size={20}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
