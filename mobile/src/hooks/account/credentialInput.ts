import { passwordSchema } from '@tern/protocol';
import { z } from 'zod';

import { addressInputSchema } from '@/hooks/auth/addressInput';

/** Parses the credential field's value into a protocol Credential. */
export const credentialInputSchema = z.union([
  z.object({ password: passwordSchema }),
  z.object({ address: addressInputSchema }),
]);

export type CredentialInput = z.input<typeof credentialInputSchema>;
