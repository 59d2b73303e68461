import type { NotificationContent } from '@tern/protocol';

import { getTranslate, type Translate } from '../../i18n/getTranslate';
import type { BaseContext } from '../context';
import { buildPush, buildPushDevicesQuery, type PushDevice } from './pushDevices';

/** Without `device.showsPreviews`, the content must hold no name and no user's text. Null skips the device. */
type BuildContent = (t: Translate, device: PushDevice) => NotificationContent | null;

/** Pushes to every device of `userIds` in the background, according to each user's notification settings. */
export function pushToUsers(context: BaseContext, userIds: string[], buildContent: BuildContent): void {
  context.backgroundTasks.start(sendToDevices(context, userIds, buildContent));
}

async function sendToDevices(
  { database, pushSender }: BaseContext,
  userIds: string[],
  buildContent: BuildContent,
): Promise<void> {
  if (!pushSender) {
    return;
  }
  const { rows } = await database.execute<PushDevice>(buildPushDevicesQuery(userIds));
  await pushSender.sendPushes(
    rows.flatMap((device) => {
      const content = buildContent(getTranslate(device.language), device);
      return content ? buildPush(device, content) : [];
    }),
  );
}
