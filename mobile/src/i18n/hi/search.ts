export const search = {
  intro: { title: 'Tern में खोजें', description: 'संपर्क, चैट, मैसेज और फ़ाइलें ढूँढें। अनुवादों में भी खोजा जाता है।' },
  sections: { recent: 'हाल की चैट', contacts: 'संपर्क', chats: 'चैट', messages: 'मैसेज', files: 'फ़ाइलें' },
  showMore: { contacts: 'और संपर्क', chats: 'और चैट', messages: 'और मैसेज', files: 'और फ़ाइलें' },
  searching: 'खोज जारी है…',
  cacheOnly: 'सिर्फ़ इस फ़ोन पर सेव मैसेज दिखाए जा रहे हैं।',
  fileDetails: '{{size}} · {{chat}}',
  close: 'खोज बंद करें',
  position: '{{total}} में से {{position}}',
  positionOfMore: '{{total}}+ में से {{position}}',
  olderHit: 'पुराना नतीजा',
  newerHit: 'नया नतीजा',
};
