import type { DeviceDescription, NotificationContent } from '@tern/protocol';
import { sql, type SQL } from 'drizzle-orm';

import type { Push } from '../../adapters/pushSender';
import { matchAnyId } from '../../database/columns';
import { devices, users } from '../../database/schema/accounts';
import { friendships } from '../../database/schema/friends';
import { pushTokens } from '../../database/schema/pushTokens';

export type PushDevice = {
  userId: string;
  deviceId: string;
  token: string;
  language: string;
  platform: DeviceDescription['platform'];
  showsPreviews: boolean;
  playsSound: boolean;
  /** The nicknames that the device's user has given to the senders, by user id. */
  nicknames: Record<string, string>;
};

/** A query for the PushDevice rows of the signed-in devices of those `userIds` who have notifications on. */
export function buildPushDevicesQuery(userIds: string[], senderIds: string[]): SQL {
  return sql`
    select ${devices.userId} as "userId", ${devices.id} as "deviceId",
      ${pushTokens.token}, ${pushTokens.language}, ${devices.platform},
      ${users.showsNotificationPreviews} as "showsPreviews", ${users.playsNotificationSound} as "playsSound",
      (
        select coalesce(json_object_agg(${friendships.friendId}, ${friendships.nickname}), '{}') from ${friendships}
        where ${friendships.ownerId} = ${users.id} and ${friendships.nickname} is not null
          and ${matchAnyId(friendships.friendId, senderIds)}
      ) as nicknames
    from ${pushTokens}
    join ${devices} on ${devices.id} = ${pushTokens.deviceId}
    join ${users} on ${users.id} = ${devices.userId}
    where ${matchAnyId(devices.userId, userIds)} and ${devices.tokenHash} is not null and ${users.showsNotifications}`;
}

export function buildPush({ token, platform, playsSound }: PushDevice, content: NotificationContent): Push {
  return { ...content, token, platform, isSilent: Boolean(content.isSilent) || !playsSound };
}
