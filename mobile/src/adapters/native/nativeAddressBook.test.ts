import { Contact, getPermissionsAsync } from 'expo-contacts';

import { nativeAddressBook } from './nativeAddressBook';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  getPermissionsAsync: jest.fn(),
}));

it.each([
  { permission: { status: 'undetermined', granted: false }, expectedAccess: 'undetermined' },
  { permission: { status: 'denied', granted: false }, expectedAccess: 'denied' },
  { permission: { status: 'granted', granted: true }, expectedAccess: 'granted' },
  { permission: { status: 'granted', granted: true, accessPrivileges: 'limited' }, expectedAccess: 'limited' },
])('reports $expectedAccess access', async ({ permission, expectedAccess }) => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue(permission);

  expect(await nativeAddressBook.getAccess()).toBe(expectedAccess);
});

it('reads an entry with missing fields', async () => {
  (Contact.getAllDetails as jest.Mock).mockResolvedValue([
    { fullName: null, phones: [{ number: '020 7946 0123' }, {}] },
  ]);

  expect(await nativeAddressBook.readEntries()).toEqual([{ name: '', phoneNumbers: ['020 7946 0123'] }]);
});
