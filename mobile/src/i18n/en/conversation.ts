export const conversation = {
  message: 'Message',
  send: 'Send',
  jumpToLatest: 'Jump to latest',
  newMessages_one: '{{count}} new message',
  newMessages_other: '{{count}} new messages',
  notSent: 'Not sent. Tap to retry',
  olderFailed: 'Couldn’t load earlier messages. Retry',
  tooLong: 'A message can have up to {{max, number}} characters.',
  status: { sending: 'Sending', sent: 'Sent', read: 'Read', failed: 'Not sent' },
  empty: { title: 'No messages yet', description: 'Say hello to {{name}}.' },
} as const;
