import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import type { AddressInput, AddressKind } from '@/hooks/auth/addressInput';

import { AddressField } from './AddressField';
import { PasswordField } from './PasswordField';

interface AddressAndPasswordFieldsProps {
  addressKind?: AddressKind;
  passwordLabel: string;
  isNewPassword?: boolean;
  onSubmit: () => void;
}

/** The `address` and `password` fields of the enclosing FormProvider. */
export function AddressAndPasswordFields({
  addressKind,
  passwordLabel,
  isNewPassword,
  onSubmit,
}: AddressAndPasswordFieldsProps): ReactNode {
  const { control, setFocus } = useFormContext<{ address: AddressInput; password: string }>();
  const address = useController({ control, name: 'address' });
  const password = useController({ control, name: 'password' });
  return (
    <View className="gap-3">
      <AddressField
        kind={addressKind}
        field={address.field}
        isInvalid={address.fieldState.invalid}
        onSubmit={() => setFocus('password')}
      />
      <PasswordField
        label={passwordLabel}
        isNew={isNewPassword}
        field={password.field}
        isInvalid={password.fieldState.invalid}
        onSubmit={onSubmit}
      />
    </View>
  );
}
