import type { AddressBook, AddressBookAccess, AddressBookEntry } from '@/adapters/AddressBook';

const LIMITED_SELECTION_SIZE = 2;

/** `promptForAccess` stands in for the system's permission prompt. Limited access shares two entries at a time. */
export function createFakeAddressBook(
  entries: AddressBookEntry[] = [],
  promptForAccess: () => AddressBookAccess = () => 'granted',
): AddressBook {
  let access: AddressBookAccess = 'undetermined';
  let selectedCount = LIMITED_SELECTION_SIZE;
  return {
    getAccess: async () => access,
    async requestAccess() {
      access = promptForAccess();
      return access;
    },
    async extendLimitedAccess() {
      selectedCount += LIMITED_SELECTION_SIZE;
    },
    async readEntries() {
      if (access !== 'granted' && access !== 'limited') {
        throw new Error(`readEntries needs granted or limited access, but access is ${access}`);
      }
      return access === 'limited' ? entries.slice(0, selectedCount) : entries;
    },
  };
}
