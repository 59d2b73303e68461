import {
  emailSchema,
  isEmailAddress,
  normalizeDigits,
  normalizePhoneNumber,
  numericIdSchema,
  type UserLookup,
} from '@tern/protocol';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { getDefaultCountry } from '@/utils/countries';

/** Reads `text` as an ID, phone number or e-mail address, or returns null. A phone number leaves only as its hash. */
export async function buildUserLookup({ crypto, locale }: DeviceAdapters, text: string): Promise<UserLookup | null> {
  if (isEmailAddress(text)) {
    const email = emailSchema.safeParse(text).data;
    return email ? { email } : null;
  }

  // An ID is often copied together with its label, as in "ID 48210573".
  const idDigits = /^(?:id:?)?(\d+)$/i.exec(normalizeDigits(text))?.[1];
  const numericId = numericIdSchema.safeParse(Number(idDigits)).data;
  const phoneNumber = normalizePhoneNumber(text, getDefaultCountry(locale.regionCode));
  if (!numericId && !phoneNumber) {
    return null;
  }
  return { numericId, phoneHash: phoneNumber ? await crypto.computeSha256(phoneNumber) : undefined };
}
