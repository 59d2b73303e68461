export const conversation = {
  message: '输入消息',
  send: '发送',
  jumpToLatest: '回到最新消息',
  newMessages_other: '{{count}} 条新消息',
  notSent: '未发送，轻点重试',
  olderFailed: '未能加载更早的消息，点此重试',
  tooLong: '每条消息最多 {{max, number}} 个字符。',
  status: { sending: '正在发送', sent: '已发送', read: '已读', failed: '未发送' },
  empty: { title: '暂无消息', description: '和{{name}}打个招呼吧。' },
};
