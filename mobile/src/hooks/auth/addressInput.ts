import { normalizeAddress } from '@tern/protocol';
import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

/** Parses the address field's value into an e-mail address or an E.164 phone number. */
export const addressInputSchema = z
  .object({ text: z.string(), country: z.custom<CountryCode>() })
  .transform(({ text, country }) => normalizeAddress(text, country))
  .pipe(z.string());

export type AddressKind = 'email' | 'phone';

export type AddressInput = z.input<typeof addressInputSchema>;

/** True from the first digit on, so that the country picker appears while the number is being typed. */
export function isPhoneInput({ text }: AddressInput): boolean {
  return /^[\s(+\p{Cf}]*[\p{Nd}+][^\p{L}@]*$/u.test(text);
}
