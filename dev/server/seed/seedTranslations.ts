import { storeTranslation } from '@tern/server/services/translations/storeTranslation';

import { GROUP_IDS } from './groupChats';
import type { SeedContext } from './SeedContext';
import { updateSettings } from '../testing/chats';
import { openDirectConversation } from '../testing/fixtures';

/** Machine-made English translations of the seed's messages. A null `text` means that none is needed. */
const TRANSLATIONS: Record<string, [sourceLanguage: string, text: string | null]> = {
  'Sierra Nevada 😍': ['es', null],
  '¡Qué alegría! Te preparo la habitación de invitados.': ['es', 'How lovely! I’ll get the guest room ready for you.'],
  'Sí, por la noche hace mucho frío.': ['es', 'Yes, it gets very cold at night.'],

  '¿Nos vemos a las ocho en la plaza?': ['es', 'Shall we meet at eight in the square?'],
  '¡Yo llevo la tortilla!': ['es', 'I’ll bring the tortilla!'],
  '样品明天上午寄出。': ['zh-Hans', 'The samples ship tomorrow morning.'],
  我们明天去杭州开会: ['zh-Hans', 'We’re going to Hangzhou for a meeting tomorrow'],
  'हाँ, तीन बजे ठीक है।': ['hi', 'Yes, three o’clock is fine.'],
  'مبروك! هذا خبر رائع.': ['ar', 'Congratulations! That’s great news.'],
  'Das Wetter am Samstag sieht gut aus ☀️': ['de', 'The weather looks good on Saturday ☀️'],
  'Wer bringt das Zelt mit?': ['de', 'Who’s bringing the tent?'],
  '今日はありがとう！楽しかったです。': ['ja', 'Thank you for today! It was fun.'],
  'Chào chị! Em vừa gửi bản thiết kế mới.': ['vi', 'Hi! I’ve just sent the new design.'],
  'Obrigado! Quando vens a Lisboa?': ['pt', 'Thank you! When are you coming to Lisbon?'],
};

/** Fills the server's cache, so that the sample chats show real sentences instead of the fake translator's output. */
export async function seedTranslations({ server, clients: { maya, lucia } }: SeedContext): Promise<void> {
  for (const conversationId of [await openDirectConversation(maya, lucia), GROUP_IDS.launchTeam]) {
    await updateSettings(maya, conversationId, { autoTranslates: true });
  }

  const conversations = await maya.listConversations();
  const snapshots = await Promise.all(conversations.map((conversation) => maya.catchUp(conversation.id)));
  for (const message of snapshots.flatMap((snapshot) => snapshot.messages)) {
    const [sourceLanguage, text = null] = TRANSLATIONS[message.body ?? ''] ?? [];
    if (sourceLanguage) {
      const translation = { sourceLanguage, text };
      await storeTranslation(server.context, { userId: maya.userId, message, targetLanguage: 'en', translation });
    }
  }
}
