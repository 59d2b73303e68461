export const me = {
  title: 'Me',
  copyId: 'Copy my ID',
  idCopied: 'ID copied',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    description: 'Your chats will be removed from this phone. They come back when you sign in again.',
    unsent_one: '{{count}} message hasn’t been sent, and will be lost.',
    unsent_other: '{{count}} messages haven’t been sent, and will be lost.',
  },
} as const;
