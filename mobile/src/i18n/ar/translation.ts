export const translation = {
  translate: 'ترجمة',
  hide: 'إخفاء الترجمة',
  translating: 'جارٍ الترجمة…',
  translated: 'مترجَمة',
  translatedFrom: 'مترجَمة من {{language}}',
  alreadyInYourLanguage: 'النص بلغتك أصلًا',
  nothingToTranslate: 'لا شيء لترجمته',
  needsConnection: 'تحتاج الترجمة إلى اتصال بالإنترنت',
  autoTranslate: 'الترجمة التلقائية',
  stopAutoTranslate: 'إيقاف الترجمة',
  autoTranslateOn: 'ستُترجم الرسائل المكتوبة بلغات أخرى',
  autoTranslateOff: 'الترجمة التلقائية متوقفة',
};
