export const translation = {
  translate: '翻译',
  hide: '收起译文',
  translating: '正在翻译…',
  translated: '已翻译',
  translatedFrom: '译自{{language}}',
  alreadyInYourLanguage: '已经是你的语言',
  nothingToTranslate: '没有可翻译的内容',
  needsConnection: '翻译需要连接网络',
  autoTranslate: '自动翻译',
  stopAutoTranslate: '停止翻译',
  autoTranslateOn: '其他语言的消息将自动翻译',
  autoTranslateOff: '自动翻译已关闭',
};
