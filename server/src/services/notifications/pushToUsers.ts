import type { NotificationContent } from '@tern/protocol';

import { getTranslate, type Translate } from '../../i18n/getTranslate';
import type { BaseContext } from '../context';
import { buildPush, buildPushDevicesQuery, type PushDevice } from './pushDevices';

/** Without `device.showsPreviews`, the content must hold no name and no user's text. Null skips the device. */
type BuildContent = (t: Translate, device: PushDevice) => NotificationContent | null;

interface PushParties {
  userIds: string[];
  /** The user whose nickname `device.nicknames` holds, if they have one. */
  senderId?: string;
}

/** Pushes to every device of `userIds` in the background, according to each user's notification settings. */
export function pushToUsers(context: BaseContext, parties: PushParties, buildContent: BuildContent): void {
  context.backgroundTasks.start(sendToDevices(context, parties, buildContent));
}

async function sendToDevices(
  { database, pushSender }: BaseContext,
  { userIds, senderId }: PushParties,
  buildContent: BuildContent,
): Promise<void> {
  if (!pushSender) {
    return;
  }
  const { rows } = await database.execute<PushDevice>(buildPushDevicesQuery(userIds, senderId ? [senderId] : []));
  await pushSender.sendPushes(
    rows.flatMap((device) => {
      const content = buildContent(getTranslate(device.language), device);
      return content ? buildPush(device, content) : [];
    }),
  );
}
