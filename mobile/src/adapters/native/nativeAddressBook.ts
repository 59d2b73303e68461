import { PermissionStatus } from 'expo';
import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';

import type { AddressBook, AddressBookAccess } from '../AddressBook';

function parseAccess({ status, granted, accessPrivileges }: ContactsPermissionResponse): AddressBookAccess {
  if (granted) {
    return accessPrivileges === 'limited' ? 'limited' : 'granted';
  }
  return status === PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

export const nativeAddressBook: AddressBook = {
  getAccess: async () => parseAccess(await getPermissionsAsync()),
  requestAccess: async () => parseAccess(await requestPermissionsAsync()),
  async extendLimitedAccess() {
    await Contact.presentAccessPicker();
  },
  async readEntries() {
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return contacts.map(({ fullName, phones }) => ({
      name: fullName ?? '',
      phoneNumbers: phones.flatMap((phone) => phone.number ?? []),
    }));
  },
};
