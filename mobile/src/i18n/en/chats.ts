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
  you: 'You',
  senderPrefix: '{{name}}:',
  marks: { pinned: 'Pinned', muted: 'Muted', unread: 'Marked as unread' },
  actions: {
    openMenu: 'Chat actions',
    pin: 'Pin',
    unpin: 'Unpin',
    mute: 'Mute',
    unmute: 'Unmute',
    markRead: 'Mark as read',
    markUnread: 'Mark as unread',
    clear: 'Clear history',
    delete: 'Delete chat',
  },
  options: {
    title: 'Chat options',
    viewProfile: 'View profile',
    search: 'Search in chat',
    pin: 'Pin to top',
    mute: 'Mute notifications',
  },
  removal: {
    clear: {
      title: 'Clear history?',
      description:
        'All messages in “{{name}}” will be removed from all your devices. Nobody else loses them. This can’t be undone.',
      groupDescription:
        'All messages in “{{name}}” will be removed from all your devices. The other members keep them. This can’t be undone.',
      confirm: 'Clear',
    },
    delete: {
      title: 'Delete chat?',
      description:
        'The chat “{{name}}” and its messages will be removed from all your devices. Nobody else loses them. This can’t be undone.',
      groupDescription:
        '“{{name}}” and its messages will be removed from all your devices. You stay in the group, and the chat returns with its next message.',
      confirm: 'Delete',
    },
  },
} as const;
