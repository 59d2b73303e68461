export const notifications = {
  channels: { messages: 'Tin nhắn', calls: 'Cuộc gọi', silent: 'Không âm thanh' },
  newMessage: 'Tin nhắn mới',
  groupMessage: '{{name}}: {{text}}',
  addedToGroup: '{{name}} đã thêm bạn vào nhóm',
  friendRequest: 'Đã gửi cho bạn lời mời kết bạn',
  newFriendRequest: 'Lời mời kết bạn mới',
  permission: {
    undetermined: { title: 'Đừng bỏ lỡ tin nhắn', description: 'Cho phép Tern gửi thông báo.', action: 'Bật' },
    denied: {
      title: 'Thông báo đang tắt',
      description: 'Hãy cho phép Tern thông báo trên máy này.',
      action: 'Mở Cài đặt',
    },
    dismiss: 'Để sau',
  },
};
