import { compact } from 'es-toolkit';

import { voiceDraftsTable } from '@/database/voice';

import { listAttachmentPaths } from './createFileCache';
import { draftSetting } from '../moments/momentDraft';
import type { SessionCore } from '../session/SessionCore';

/** The paths of the files that an unsent message or a draft may still have to upload. */
export async function loadUnsentPaths({ chatStore, database }: SessionCore): Promise<string[]> {
  const voiceDrafts = await database.read(voiceDraftsTable.selectAll);
  const momentDraft = await draftSetting.loadValue(database);
  const outboxAttachments = compact(chatStore.getState().outbox.map((entry) => entry.message.details?.attachment));
  return [...Object.values(voiceDrafts), ...momentDraft.photos, ...outboxAttachments].flatMap(({ id }) =>
    listAttachmentPaths(id),
  );
}
