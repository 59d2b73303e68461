import { normalizeName, normalizePhoneNumber, PHONE_HASH_BATCH_MAX_SIZE, type UserProfile } from '@tern/protocol';
import { chunk, uniqBy } from 'es-toolkit';

import type { AddressBookEntry } from '@/adapters/AddressBook';
import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { getDefaultCountry } from '@/utils/countries';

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

/** Finds the users in the address book, sorted by entry name. Only hashes leave the phone. Progress is from 0 to 1. */
export async function matchPhoneBook(
  { adapters, http }: Pick<SessionCore, 'adapters' | 'http'>,
  reportProgress: ReportProgress,
): Promise<PhoneBookMatch[]> {
  const entries = await adapters.addressBook.readEntries();
  const entryNames = await hashEntries(adapters, entries, (progress) =>
    reportProgress(progress * HASHING_PROGRESS_SHARE),
  );

  const matches: PhoneBookMatch[] = [];
  const batches = chunk([...entryNames.keys()], PHONE_HASH_BATCH_MAX_SIZE);
  for (const [index, phoneHashes] of batches.entries()) {
    for (const { phoneHash, user } of await matchPhoneHashes(http, phoneHashes)) {
      matches.push({ entryName: entryNames.get(phoneHash) ?? user.displayName, user });
    }
    reportProgress(HASHING_PROGRESS_SHARE + ((1 - HASHING_PROGRESS_SHARE) * (index + 1)) / batches.length);
  }

  const collator = new Intl.Collator(adapters.locale.languageTag);
  return matches.sort((first, second) => collator.compare(first.entryName, second.entryName));
}
