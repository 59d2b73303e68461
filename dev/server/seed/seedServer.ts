import type { ServerWithFakes } from '../startServerWithFakes';
import { seedCalls } from './seedCalls';
import { DAY_MINUTES, type SeedContext } from './SeedContext';
import { seedDevices } from './seedDevices';
import { seedDirectChats } from './seedDirectChats';
import { seedFiles } from './seedFiles';
import { seedFriends } from './seedFriends';
import { seedGroups } from './seedGroups';
import { seedMessageActions } from './seedMessageActions';
import { seedMoments } from './seedMoments';
import { seedPeople } from './seedPeople';
import { seedTranslations } from './seedTranslations';

/** Spreads "last seen" from minutes to days ago. */
async function seedLastSeenTimes({ clients, setMinutesAgo }: SeedContext): Promise<void> {
  for (const [index, client] of Object.values(clients).entries()) {
    setMinutesAgo(3 + 2 * index ** 3);
    await client.sendEvent('presence:update', { isOnline: true });
    await client.sendEvent('presence:update', { isOnline: false });
  }
}

/** Fills an empty server with sample data through its API. The returned clients are still connected. */
export async function seedServer(server: ServerWithFakes): Promise<SeedContext['clients']> {
  const startTime = Date.now();
  function setMinutesAgo(minutes: number): void {
    server.clock.setTime(new Date(startTime - minutes * 60_000));
  }

  setMinutesAgo(60 * DAY_MINUTES);
  const seedContext: SeedContext = { server, clients: await seedPeople(server), setMinutesAgo };
  await seedFriends(seedContext);
  await seedDirectChats(seedContext);
  await seedGroups(seedContext);
  await seedFiles(seedContext);
  await seedMessageActions(seedContext);
  await seedTranslations(seedContext);
  await seedCalls(seedContext);
  await seedDevices(seedContext);
  await seedMoments(seedContext);
  await seedLastSeenTimes(seedContext);

  server.clock.setTime(new Date());
  return seedContext.clients;
}
