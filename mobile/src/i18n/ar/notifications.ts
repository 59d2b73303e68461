export const notifications = {
  channels: { messages: 'الرسائل', calls: 'المكالمات', silent: 'بلا صوت' },
  newMessage: 'رسالة جديدة',
  groupMessage: '{{name}}: {{text}}',
  addedToGroup: 'أضافك {{name}} إلى المجموعة',
  friendRequest: 'أرسل إليك طلب صداقة',
  newFriendRequest: 'طلب صداقة جديد',
  permission: {
    undetermined: { title: 'لا تفوّت أي رد', description: 'اسمح بإشعارات Tern.', action: 'تفعيل' },
    denied: { title: 'الإشعارات متوقفة', description: 'اسمح بإشعارات Tern على هذا الهاتف.', action: 'فتح الإعدادات' },
    dismiss: 'ليس الآن',
  },
};
