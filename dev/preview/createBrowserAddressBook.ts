import type { AddressBook, AddressBookAccess, AddressBookEntry } from '@/adapters/AddressBook';

import { createFakeAddressBook } from '../mobile/createFakeAddressBook';

/** Numbers from the ranges that the UK reserves for fiction. Those in London belong to seeded accounts. */
const SAMPLE_ENTRIES: AddressBookEntry[] = [
  { name: 'Leo from climbing', phoneNumbers: ['+44 (0)20 7946 0456'] },
  { name: 'Dentist', phoneNumbers: ['+44 161 496 0102'] },
  { name: 'Zoe 🎓', phoneNumbers: ['+44 20 7946 0123', '07700 900123'] },
  { name: 'Auntie Nadia', phoneNumbers: ['+44-20-7946-0789'] },
  { name: 'Kofi (landlord)', phoneNumbers: ['+442079460321'] },
  { name: 'Balance', phoneNumbers: ['*123#'] },
];

function promptForAccess(): AddressBookAccess {
  const answer = prompt('Allow Tern to read the sample address book? Enter "all" or "limited", or cancel.', 'all');
  if (answer === null) {
    return 'denied';
  }
  return answer.trim().toLowerCase() === 'limited' ? 'limited' : 'granted';
}

/** Reloading the page resets the permission. */
export function createBrowserAddressBook(): AddressBook {
  return createFakeAddressBook(SAMPLE_ENTRIES, promptForAccess);
}
