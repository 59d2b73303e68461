export const chats = {
  title: 'Đoạn chat',
  new: 'Tạo mới',
  empty: {
    title: 'Chưa có đoạn chat nào',
    description: 'Kết bạn bằng ID, số điện thoại hoặc email rồi gửi lời chào.',
    action: 'Tìm bạn bè',
  },
  draft: 'Bản nháp:',
  noMessages: 'Không có tin nhắn',
  typing: 'đang soạn tin…',
  unreadCount_other: '{{count}} tin nhắn chưa đọc',
  retryAll_other: '{{count}} tin chưa gửi. Thử lại',
  you: 'Bạn',
  senderPrefix: '{{name}}:',
  marks: { pinned: 'Đã ghim', muted: 'Đã tắt thông báo', unread: 'Đã đánh dấu chưa đọc' },
  actions: {
    openMenu: 'Thao tác với đoạn chat',
    pin: 'Ghim',
    unpin: 'Bỏ ghim',
    mute: 'Tắt thông báo',
    unmute: 'Bật thông báo',
    markRead: 'Đánh dấu đã đọc',
    markUnread: 'Đánh dấu chưa đọc',
    clear: 'Xóa lịch sử',
    delete: 'Xóa đoạn chat',
  },
  options: {
    title: 'Tùy chọn đoạn chat',
    viewProfile: 'Xem hồ sơ',
    search: 'Tìm trong đoạn chat',
    pin: 'Ghim lên đầu',
    mute: 'Tắt thông báo',
  },
  removal: {
    clear: {
      title: 'Xóa lịch sử?',
      description:
        'Mọi tin nhắn trong “{{name}}” sẽ bị xóa khỏi tất cả thiết bị của bạn. Người khác không bị ảnh hưởng. Không thể hoàn tác.',
      groupDescription:
        'Mọi tin nhắn trong “{{name}}” sẽ bị xóa khỏi tất cả thiết bị của bạn. Các thành viên khác vẫn giữ tin nhắn. Không thể hoàn tác.',
      confirm: 'Xóa',
    },
    delete: {
      title: 'Xóa đoạn chat?',
      description:
        'Đoạn chat “{{name}}” cùng các tin nhắn sẽ bị xóa khỏi tất cả thiết bị của bạn. Người khác không bị ảnh hưởng. Không thể hoàn tác.',
      groupDescription:
        '“{{name}}” cùng các tin nhắn sẽ bị xóa khỏi tất cả thiết bị của bạn. Bạn vẫn ở trong nhóm và đoạn chat sẽ hiện lại khi có tin nhắn mới.',
      confirm: 'Xóa',
    },
  },
};
