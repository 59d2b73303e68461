import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { isEmailAddress, passwordSchema } from '@tern/protocol';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useErrorText } from '@/hooks/app/useErrorText';
import { addressInputSchema, type AddressKind } from '@/hooks/auth/addressInput';
import type { AuthForm } from '@/hooks/auth/AuthForm';
import { useDefaultAddressInput } from '@/hooks/auth/useDefaultAddressInput';

import { useAccountCodeRequest } from './useAccountActions';

const FORM_SCHEMAS = {
  email: z.object({ address: addressInputSchema.refine(isEmailAddress), password: passwordSchema }),
  phone: z.object({
    address: addressInputSchema.refine((address) => !isEmailAddress(address)),
    password: passwordSchema,
  }),
};

type FormSchema = (typeof FORM_SCHEMAS)[AddressKind];

export function useChangeAddressForm(kind: AddressKind): AuthForm<FormSchema> {
  const form = useForm({
    resolver: zodResolver(FORM_SCHEMAS[kind]),
    defaultValues: { address: useDefaultAddressInput(), password: '' },
  });
  const requestCode = useAccountCodeRequest();
  const codeRequest = useMutation({
    mutationFn: ({ address, password }: z.output<FormSchema>) =>
      requestCode({ type: 'changeAddress', address, password }, { password }),
  });
  return {
    form,
    submitForm: () => void form.handleSubmit((values) => codeRequest.mutate(values))(),
    isSubmitting: codeRequest.isPending,
    errorText: useErrorText(codeRequest.error),
  };
}
