export const translation = {
  translate: 'Dịch',
  hide: 'Ẩn bản dịch',
  translating: 'Đang dịch…',
  translated: 'Đã dịch',
  translatedFrom: 'Dịch từ {{language}}',
  alreadyInYourLanguage: 'Đã là ngôn ngữ của bạn',
  nothingToTranslate: 'Không có gì để dịch',
  needsConnection: 'Cần kết nối mạng để dịch',
  autoTranslate: 'Tự động dịch',
  stopAutoTranslate: 'Ngừng dịch',
  autoTranslateOn: 'Tin nhắn bằng ngôn ngữ khác sẽ được dịch',
  autoTranslateOff: 'Đã tắt tự động dịch',
};
