export const conversation = {
  message: 'मैसेज',
  send: 'भेजें',
  jumpToLatest: 'सबसे नए मैसेज पर जाएँ',
  newMessages_one: '{{count}} नया मैसेज',
  newMessages_other: '{{count}} नए मैसेज',
  notSent: 'नहीं गया। फिर से भेजने के लिए टैप करें',
  olderFailed: 'पुराने मैसेज लोड नहीं हुए। फिर से कोशिश करें',
  tooLong: 'मैसेज में ज़्यादा से ज़्यादा {{max, number}} अक्षर हो सकते हैं।',
  status: { sending: 'भेजा जा रहा है', sent: 'भेजा गया', read: 'पढ़ा गया', failed: 'नहीं भेजा गया' },
  empty: { title: 'अभी कोई मैसेज नहीं', description: '{{name}} को नमस्ते कहें।' },
};
