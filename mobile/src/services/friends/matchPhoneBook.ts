import {
  hasErrorCode,
  normalizeName,
  normalizePhoneNumber,
  PHONE_HASH_BATCH_MAX_SIZE,
  type PhoneMatch,
  type UserProfile,
} from '@tern/protocol';
import { chunk, uniqBy } from 'es-toolkit';

import type { AddressBookEntry } from '@/adapters/AddressBook';
import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { createNameCollator } from '@/i18n/appLanguages';
import { getDefaultCountry } from '@/utils/countries';

import type { HttpClient } from '../api/createHttpClient';
import { matchPhoneHashes } from '../api/users';
import type { SessionCore } from '../session/SessionCore';

// Parsing blocks the JavaScript thread, which is free again while a chunk's digests are computed natively.
const ENTRY_CHUNK_SIZE = 50;
const HASHING_PROGRESS_SHARE = 0.7;

export interface PhoneBookMatch {
  /** The name in the address book, or the number for an entry without one. */
  entryName: string;
  user: UserProfile;
}

export interface PhoneBookResult {
  matches: PhoneBookMatch[];
  /** The server's daily limit left some numbers unchecked. */
  isIncomplete: boolean;
}

type ReportProgress = (progress: number) => void;

/** Returns the entry name for the hash of each valid number. The first entry with a number supplies its name. */
async function hashEntries(
  { crypto, locale }: DeviceAdapters,
  entries: AddressBookEntry[],
  reportProgress: ReportProgress,
): Promise<Map<string, string>> {
  const country = getDefaultCountry(locale.regionCode);
  const hashedNumbers: [phoneHash: string, entryName: string][] = [];
  const entryChunks = chunk(entries, ENTRY_CHUNK_SIZE);

  for (const [index, entryChunk] of entryChunks.entries()) {
    const digests = entryChunk.flatMap(({ name, phoneNumbers }) =>
      phoneNumbers
        .flatMap((text) => normalizePhoneNumber(text, country) ?? [])
        .map(async (phoneNumber): Promise<[string, string]> => [
          await crypto.computeSha256(phoneNumber),
          normalizeName(name) || phoneNumber,
        ]),
    );
    hashedNumbers.push(...(await Promise.all(digests)));
    reportProgress((index + 1) / entryChunks.length);
  }
  return new Map(uniqBy(hashedNumbers, ([phoneHash]) => phoneHash));
}

/** Stops at the server's daily limit, which is an error only if it refuses the first batch. */
async function matchBatches(
  http: HttpClient,
  phoneHashes: string[],
  reportProgress: ReportProgress,
): Promise<{ phoneMatches: PhoneMatch[]; isIncomplete: boolean }> {
  const phoneMatches: PhoneMatch[] = [];
  const batches = chunk(phoneHashes, PHONE_HASH_BATCH_MAX_SIZE);
  for (const [index, batch] of batches.entries()) {
    try {
      phoneMatches.push(...(await matchPhoneHashes(http, batch)));
    } catch (error) {
      if (index === 0 || !hasErrorCode(error, 'rate_limited')) {
        throw error;
      }
      return { phoneMatches, isIncomplete: true };
    }
    reportProgress((index + 1) / batches.length);
  }
  return { phoneMatches, isIncomplete: false };
}

/** Finds the users in the address book, sorted by entry name. Only hashes leave the phone. Progress is from 0 to 1. */
export async function matchPhoneBook(
  { adapters, http }: Pick<SessionCore, 'adapters' | 'http'>,
  reportProgress: ReportProgress,
): Promise<PhoneBookResult> {
  const entries = await adapters.addressBook.readEntries();
  const entryNames = await hashEntries(adapters, entries, (progress) =>
    reportProgress(progress * HASHING_PROGRESS_SHARE),
  );
  const { phoneMatches, isIncomplete } = await matchBatches(http, [...entryNames.keys()], (progress) =>
    reportProgress(HASHING_PROGRESS_SHARE + progress * (1 - HASHING_PROGRESS_SHARE)),
  );

  const collator = createNameCollator(adapters);
  const matches = phoneMatches
    .map(({ phoneHash, user }) => ({ entryName: entryNames.get(phoneHash) ?? user.displayName, user }))
    .sort((first, second) => collator.compare(first.entryName, second.entryName));
  return { matches, isIncomplete };
}
