import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

import { normalizeDigits } from './text';

const ADDRESS_MAX_LENGTH = 254;

export const emailSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(ADDRESS_MAX_LENGTH)
  .pipe(z.email());

/** Returns the E.164 form of `text`, or null. A number without a country code is read as one of `country`. */
export function normalizePhoneNumber(text: string, country?: CountryCode): string | null {
  if (/[*#]/.test(text)) {
    return null;
  }
  const phoneNumber = parsePhoneNumberFromString(normalizeDigits(text), country);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function isEmailAddress(address: string): boolean {
  return /[@＠]/.test(address);
}

/** An address is a lower-case e-mail address or an E.164 phone number. Returns null if `text` is neither. */
export function normalizeAddress(text: string, country?: CountryCode): string | null {
  return isEmailAddress(text) ? (emailSchema.safeParse(text).data ?? null) : normalizePhoneNumber(text, country);
}

export const addressSchema = z
  .string()
  .transform((text) => normalizeAddress(text))
  .pipe(z.string('must be an e-mail address or a phone number with a country code'));

/** The hexadecimal SHA-256 digest of an E.164 phone number. */
export const phoneHashSchema = z.hash('sha256').toLowerCase();
