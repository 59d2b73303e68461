/** With `limited`, which only iOS grants, the app reads just the entries that the user selected. */
export type AddressBookAccess = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface AddressBookEntry {
  /** Empty for an entry without a name. */
  name: string;
  /** As the user typed them. */
  phoneNumbers: string[];
}

export interface AddressBook {
  getAccess: () => Promise<AddressBookAccess>;
  requestAccess: () => Promise<AddressBookAccess>;
  /** Lets the user share further entries under `limited` access. */
  extendLimitedAccess: () => Promise<void>;
  readEntries: () => Promise<AddressBookEntry[]>;
}
