export const conversation = {
  message: 'Tin nhắn',
  send: 'Gửi',
  jumpToLatest: 'Đến tin mới nhất',
  newMessages_other: '{{count}} tin nhắn mới',
  notSent: 'Chưa gửi được. Chạm để thử lại',
  olderFailed: 'Không tải được tin nhắn cũ. Thử lại',
  tooLong: 'Tin nhắn có tối đa {{max, number}} ký tự.',
  status: { sending: 'Đang gửi', sent: 'Đã gửi', read: 'Đã xem', failed: 'Chưa gửi được' },
  empty: { title: 'Chưa có tin nhắn', description: 'Hãy gửi lời chào đến {{name}}.' },
};
