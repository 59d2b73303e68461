export const chats = {
  title: 'Chats',
  new: 'New',
  empty: {
    title: 'No chats yet',
    description: 'Add a friend by ID, phone or e-mail and say hello.',
    action: 'Find friends',
  },
  draft: 'Draft:',
  noMessages: 'No messages',
  typing: 'typing…',
  unreadCount_one: '{{count}} unread message',
  unreadCount_other: '{{count}} unread messages',
  retryAll_one: '{{count}} unsent. Retry',
  retryAll_other: '{{count}} unsent. Retry all',
} as const;
