export const notifications = {
  channels: { messages: '消息', calls: '通话', silent: '静音通知' },
  newMessage: '新消息',
  groupMessage: '{{name}}：{{text}}',
  addedToGroup: '{{name}}邀请你加入了群聊',
  friendRequest: '请求添加你为好友',
  newFriendRequest: '新的好友申请',
  permission: {
    undetermined: { title: '别错过任何回复', description: '允许 Tern 发送通知。', action: '开启' },
    denied: { title: '通知已关闭', description: '请在本机允许 Tern 发送通知。', action: '前往设置' },
    dismiss: '以后再说',
  },
};
