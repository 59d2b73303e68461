export const translation = {
  translate: 'अनुवाद करें',
  hide: 'अनुवाद छिपाएँ',
  translating: 'अनुवाद हो रहा है…',
  translated: 'अनुवाद किया गया',
  translatedFrom: '{{language}} से अनुवाद',
  alreadyInYourLanguage: 'पहले से आपकी भाषा में है',
  nothingToTranslate: 'अनुवाद के लिए कुछ नहीं',
  needsConnection: 'अनुवाद के लिए इंटरनेट चाहिए',
  autoTranslate: 'अपने-आप अनुवाद',
  stopAutoTranslate: 'अनुवाद बंद करें',
  autoTranslateOn: 'दूसरी भाषाओं के मैसेज का अनुवाद किया जाएगा',
  autoTranslateOff: 'अपने-आप अनुवाद बंद है',
};
