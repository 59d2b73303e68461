export const search = {
  intro: { title: 'Tìm trong Tern', description: 'Tìm liên hệ, đoạn chat, tin nhắn và tệp, kể cả trong bản dịch.' },
  sections: {
    recent: 'Đoạn chat gần đây',
    contacts: 'Liên hệ',
    chats: 'Đoạn chat',
    messages: 'Tin nhắn',
    files: 'Tệp',
  },
  showMore: {
    contacts: 'Xem thêm liên hệ',
    chats: 'Xem thêm đoạn chat',
    messages: 'Xem thêm tin nhắn',
    files: 'Xem thêm tệp',
  },
  searching: 'Đang tìm…',
  cacheOnly: 'Chỉ hiện tin nhắn đã lưu trên điện thoại này.',
  fileDetails: '{{size}} · {{chat}}',
  close: 'Đóng tìm kiếm',
  position: '{{position}}/{{total}}',
  positionOfMore: '{{position}}/{{total}}+',
  olderHit: 'Kết quả cũ hơn',
  newerHit: 'Kết quả mới hơn',
};
