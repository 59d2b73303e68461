export const search = {
  intro: {
    title: 'Search Tern',
    description: 'Find contacts, chats, messages and files. Translations are searched too.',
  },
  sections: {
    recent: 'Recent chats',
    contacts: 'Contacts',
    chats: 'Chats',
    messages: 'Messages',
    files: 'Files',
  },
  showMore: {
    contacts: 'More contacts',
    chats: 'More chats',
    messages: 'More messages',
    files: 'More files',
  },
  searching: 'Searching…',
  cacheOnly: 'Showing only messages saved on this phone.',
  fileDetails: '{{size}} · {{chat}}',
  close: 'Close search',
  position: '{{position}} of {{total}}',
  positionOfMore: '{{position}} of {{total}}+',
  olderHit: 'Older result',
  newerHit: 'Newer result',
} as const;
