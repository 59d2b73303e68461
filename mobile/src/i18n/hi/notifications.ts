export const notifications = {
  channels: { messages: 'मैसेज', calls: 'कॉल', silent: 'बिना आवाज़' },
  newMessage: 'नया मैसेज',
  groupMessage: '{{name}}: {{text}}',
  addedToGroup: '{{name}} ने आपको ग्रुप में जोड़ा',
  friendRequest: 'आपको फ़्रेंड रिक्वेस्ट भेजी',
  newFriendRequest: 'नई फ़्रेंड रिक्वेस्ट',
  permission: {
    undetermined: { title: 'कोई जवाब न छूटे', description: 'Tern को नोटिफ़िकेशन भेजने दें।', action: 'चालू करें' },
    denied: { title: 'नोटिफ़िकेशन बंद हैं', description: 'इस फ़ोन पर Tern को इनकी अनुमति दें।', action: 'सेटिंग्स खोलें' },
    dismiss: 'अभी नहीं',
  },
};
