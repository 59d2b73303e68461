export const search = {
  intro: { title: '搜索 Tern', description: '查找联系人、聊天、消息和文件，译文也能搜到。' },
  sections: { recent: '最近聊天', contacts: '联系人', chats: '聊天', messages: '聊天记录', files: '文件' },
  showMore: { contacts: '更多联系人', chats: '更多聊天', messages: '更多聊天记录', files: '更多文件' },
  searching: '正在搜索…',
  cacheOnly: '仅显示保存在本机的消息。',
  fileDetails: '{{size}} · {{chat}}',
  close: '关闭搜索',
  position: '{{position}}/{{total}}',
  positionOfMore: '{{position}}/{{total}}+',
  olderHit: '较早的结果',
  newerHit: '较新的结果',
};
