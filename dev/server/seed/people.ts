import type { Options as AvatarOptions } from '@dicebear/notionists';

export interface SeedPerson {
  displayName: string;
  address: string;
  preferredLanguage: string;
  avatar?: { backgroundColor: string; hair: NonNullable<AvatarOptions['hair']>[number]; hasBeard?: boolean };
}

export const PEOPLE = {
  maya: {
    displayName: 'Maya Lindqvist',
    address: 'maya@example.com',
    preferredLanguage: 'en',
    avatar: { backgroundColor: 'fecdd3', hair: 'variant59' },
  },
  lucia: {
    displayName: 'Lucía Ortega',
    address: 'lucia@example.com',
    preferredLanguage: 'es',
    avatar: { backgroundColor: 'fde68a', hair: 'variant28' },
  },
  chen: {
    displayName: 'Chen Wei',
    address: 'chen@example.com',
    preferredLanguage: 'zh-Hans',
    avatar: { backgroundColor: 'bfdbfe', hair: 'variant41' },
  },
  omar: {
    displayName: 'Omar Haddad',
    address: 'omar@example.com',
    preferredLanguage: 'ar',
    avatar: { backgroundColor: 'fed7aa', hair: 'variant05', hasBeard: true },
  },
  priya: {
    displayName: 'Priya Nair',
    address: 'priya@example.com',
    preferredLanguage: 'hi',
    avatar: { backgroundColor: 'fbcfe8', hair: 'variant46' },
  },
  aiko: {
    displayName: 'Aiko Sato',
    address: 'aiko@example.com',
    preferredLanguage: 'ja',
    avatar: { backgroundColor: 'bbf7d0', hair: 'variant48' },
  },
  linh: {
    displayName: 'Linh Tran',
    address: 'linh@example.com',
    preferredLanguage: 'vi',
    avatar: { backgroundColor: 'a5f3fc', hair: 'variant39' },
  },
  tomas: {
    displayName: 'Tomás Silva',
    address: 'tomas@example.com',
    preferredLanguage: 'pt',
    avatar: { backgroundColor: 'ddd6fe', hair: 'variant13' },
  },
  jonas: { displayName: 'Jonas Weber', address: 'jonas@example.com', preferredLanguage: 'de' },
  sam: {
    displayName: 'Sam Lindqvist',
    address: 'sam@example.com',
    preferredLanguage: 'en',
    avatar: { backgroundColor: 'fed7aa', hair: 'hat' },
  },
  ingrid: {
    displayName: 'Ingrid Lindqvist',
    address: 'ingrid@example.com',
    preferredLanguage: 'sv',
    avatar: { backgroundColor: 'd9f99d', hair: 'variant47' },
  },
  hana: {
    displayName: 'Hana Kim',
    address: 'hana@example.com',
    preferredLanguage: 'ko',
    avatar: { backgroundColor: 'ddd6fe', hair: 'variant36' },
  },
  ben: {
    displayName: 'Ben Okafor',
    address: 'ben@example.com',
    preferredLanguage: 'en',
    avatar: { backgroundColor: 'bbf7d0', hair: 'variant01' },
  },
  leo: {
    displayName: 'Leo Rossi',
    address: '+442079460456',
    preferredLanguage: 'it',
    avatar: { backgroundColor: 'fde68a', hair: 'variant24' },
  },
  zoe: {
    displayName: 'Zoe Martin',
    address: '+442079460123',
    preferredLanguage: 'fr',
    avatar: { backgroundColor: 'bae6fd', hair: 'variant23' },
  },
  nadia: {
    displayName: 'Nadia Rahman',
    address: '+442079460789',
    preferredLanguage: 'en',
    avatar: { backgroundColor: 'fbcfe8', hair: 'variant45' },
  },
  kofi: { displayName: 'Kofi Mensah', address: '+442079460321', preferredLanguage: 'en' },
} satisfies Record<string, SeedPerson>;

export type PersonKey = keyof typeof PEOPLE;
