import type { PersonKey } from './people';
import { DAY_MINUTES, HOUR_MINUTES, type SeedContext } from './SeedContext';
import { createCategory } from '../testing/contacts';
import { makeFriends } from '../testing/fixtures';

const FRIENDS: [PersonKey, PersonKey[]][] = [
  ['maya', ['lucia', 'chen', 'omar', 'priya', 'aiko', 'tomas', 'jonas', 'sam', 'ingrid']],
  ['lucia', ['aiko', 'tomas', 'jonas']],
  ['priya', ['chen', 'omar', 'linh']],
  ['sam', ['ingrid']],
];

const REQUESTS: { minutesAgo: number; from: PersonKey; to: PersonKey; note: string }[] = [
  { minutesAgo: 12 * DAY_MINUTES, from: 'leo', to: 'maya', note: 'Ciao!' },
  { minutesAgo: 6 * DAY_MINUTES, from: 'linh', to: 'maya', note: 'Hi, it’s Linh from design' },
  { minutesAgo: 6 * DAY_MINUTES - 5, from: 'maya', to: 'linh', note: '' },
  { minutesAgo: DAY_MINUTES, from: 'maya', to: 'zoe', note: 'Maya, class of 2016' },
  { minutesAgo: 5 * HOUR_MINUTES, from: 'ben', to: 'maya', note: 'Ben from number 12' },
  { minutesAgo: HOUR_MINUTES, from: 'hana', to: 'maya', note: 'We met at book club!' },
];

const MAYA_CATEGORIES: Record<string, PersonKey[]> = {
  Family: ['sam', 'ingrid', 'jonas'],
  Work: ['chen', 'linh', 'omar', 'priya'],
};

export async function seedFriends({ clients, setMinutesAgo }: SeedContext): Promise<void> {
  for (const [personKey, friendKeys] of FRIENDS) {
    for (const friendKey of friendKeys) {
      await makeFriends(clients[personKey], clients[friendKey]);
    }
  }
  for (const { minutesAgo, from, to, note } of REQUESTS) {
    setMinutesAgo(minutesAgo);
    await clients[from].callRoute('POST /friend-requests', { toUserId: clients[to].userId, note });
  }
  for (const [name, memberKeys] of Object.entries(MAYA_CATEGORIES)) {
    const members = memberKeys.map((memberKey) => clients[memberKey]);
    await createCategory(clients.maya, name, members);
  }
  await clients.maya.callRoute(`PATCH /contacts/${clients.ingrid.userId}`, { nickname: 'Mum' });
}
