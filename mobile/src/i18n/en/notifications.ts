export const notifications = {
  channels: { messages: 'Messages', calls: 'Calls', silent: 'Without sound' },
  newMessage: 'New message',
  groupMessage: '{{name}}: {{text}}',
  addedToGroup: '{{name}} added you to the group',
  friendRequest: 'Sent you a friend request',
  newFriendRequest: 'New friend request',
  permission: {
    undetermined: {
      title: 'Don’t miss a reply',
      description: 'Let Tern notify you.',
      action: 'Turn on',
    },
    denied: {
      title: 'Notifications are off',
      description: 'Allow them for Tern on this phone.',
      action: 'Open Settings',
    },
    dismiss: 'Not now',
  },
} as const;
