import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

import { normalizeDigits } from './text';

const ADDRESS_MAX_LENGTH = 254;

/** A mail app copies an address as `Name <name@example.org>`, and a browser as `mailto:name@example.org`. */
function extractEmailAddress(text: string): string {
  return text.replace(/^[^<>]*<([^<>]+)>$/, '$1').replace(/^mailto:/, '');
}

export const emailSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .overwrite(extractEmailAddress)
  .max(ADDRESS_MAX_LENGTH)
  .pipe(z.email());

/** Returns the E.164 form of `text`, or null. A number without a country code is read as one of `country`. */
export function normalizePhoneNumber(text: string, country?: CountryCode): string | null {
  // In an address book, a comma or semicolon starts the tones that are sent after the call connects.
  const [dialledNumber = ''] = text.split(/[,;]/);
  if (/[*#]/.test(dialledNumber)) {
    return null;
  }
  const phoneNumber = parsePhoneNumberFromString(normalizeDigits(dialledNumber), country);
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
