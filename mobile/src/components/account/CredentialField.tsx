import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressField } from '@/components/auth/AddressField';
import { PasswordField } from '@/components/auth/PasswordField';
import { TextButton } from '@/components/ui/TextButton';
import type { TextFieldProps } from '@/components/ui/TextField';
import type { CredentialInput } from '@/hooks/account/credentialInput';
import { useAccount } from '@/hooks/account/useAccount';
import { useDefaultAddressInput } from '@/hooks/auth/useDefaultAddressInput';

interface CredentialFieldProps {
  field: { value: CredentialInput; onChange: (value: CredentialInput) => void; ref?: TextFieldProps['ref'] };
  isInvalid: boolean;
  onSubmit: () => void;
}

/** Takes the current password or, for someone who has forgotten it, the address to which a code is sent. */
export function CredentialField({ field: { value, onChange, ref }, ...fieldProps }: CredentialFieldProps): ReactNode {
  const { t } = useTranslation();
  const ownAddress = useDefaultAddressInput(useAccount().data?.email ?? '');
  const isPassword = 'password' in value;
  return (
    <View>
      {isPassword ? (
        <PasswordField
          label={t('account.currentPassword')}
          field={{ value: value.password, onChange: (password) => onChange({ password }), ref }}
          {...fieldProps}
        />
      ) : (
        <AddressField
          field={{ value: value.address, onChange: (address) => onChange({ address }), ref }}
          hint={t('account.codeHint')}
          {...fieldProps}
        />
      )}
      <TextButton
        label={t(isPassword ? 'account.useCode' : 'account.usePassword')}
        variant="preview"
        onPress={() => onChange(isPassword ? { address: ownAddress } : { password: '' })}
        className="self-end"
      />
    </View>
  );
}
