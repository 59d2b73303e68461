import type { DeviceDescription, NotificationContent } from '@tern/protocol';
import { sql, type SQL } from 'drizzle-orm';

import type { Push } from '../../adapters/pushSender';
import { matchAnyId } from '../../database/columns';
import { devices, users } from '../../database/schema/accounts';
import { pushTokens } from '../../database/schema/pushTokens';

export type PushDevice = {
  userId: string;
  deviceId: string;
  token: string;
  language: string;
  platform: DeviceDescription['platform'];
  showsPreviews: boolean;
  playsSound: boolean;
};

/** A query for the PushDevice rows of the signed-in devices of those `userIds` who have notifications on. */
export function buildPushDevicesQuery(userIds: string[]): SQL {
  return sql`
    select ${devices.userId} as "userId", ${devices.id} as "deviceId",
      ${pushTokens.token}, ${pushTokens.language}, ${devices.platform},
      ${users.showsNotificationPreviews} as "showsPreviews", ${users.playsNotificationSound} as "playsSound"
    from ${pushTokens}
    join ${devices} on ${devices.id} = ${pushTokens.deviceId}
    join ${users} on ${users.id} = ${devices.userId}
    where ${matchAnyId(devices.userId, userIds)} and ${devices.tokenHash} is not null and ${users.showsNotifications}`;
}

export function buildPush({ token, platform, playsSound }: PushDevice, content: NotificationContent): Push {
  return { ...content, token, platform, isSilent: Boolean(content.isSilent) || !playsSound };
}
