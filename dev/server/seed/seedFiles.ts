import { createSamplePdf, createSampleVoice } from './createSampleFiles';
import type { PersonKey } from './people';
import { DAY_MINUTES, type SeedContext } from './SeedContext';
import { sendAttachment, uploadAttachment, type TestFile } from '../testing/attachments';
import { openDirectConversation } from '../testing/fixtures';

/** Appends voice messages and documents to some of the direct chats. */
export async function seedFiles({ clients, setMinutesAgo }: SeedContext): Promise<void> {
  async function sendFile(sender: PersonKey, recipient: PersonKey, minutesAgo: number, file: TestFile): Promise<void> {
    setMinutesAgo(minutesAgo);
    const conversationId = await openDirectConversation(clients[sender], clients[recipient]);
    await sendAttachment(clients[sender], conversationId, await uploadAttachment(clients[sender], file));
  }

  await sendFile('lucia', 'maya', 5, createSampleVoice(14));
  setMinutesAgo(4);
  await clients.lucia.sendText(
    await openDirectConversation(clients.lucia, clients.maya),
    '¿Nos vemos a las ocho en la plaza?',
  );

  await sendFile('aiko', 'maya', 3 * DAY_MINUTES - 12, createSampleVoice(14));
  await sendFile('maya', 'aiko', 3 * DAY_MINUTES - 14, createSampleVoice(24));

  const notes = ['1. Make the search icon one pixel lighter.', '2. Use the same corner radius on all tab icons.'];
  await sendFile('maya', 'linh', 5 * DAY_MINUTES - 3, createSamplePdf('Icon review', notes));
}
