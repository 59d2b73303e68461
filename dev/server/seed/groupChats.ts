import type { MembershipMode } from '@tern/protocol';

import type { PersonKey } from './people';
import { DAY_MINUTES, HOUR_MINUTES } from './SeedContext';

export const GROUP_IDS = {
  launchTeam: '7e000000-0000-4000-8000-000000000001',
  family: '7e000000-0000-4000-8000-000000000002',
  hikers: '7e000000-0000-4000-8000-000000000003',
  neighbours: '7e000000-0000-4000-8000-000000000004',
  bookClub: '7e000000-0000-4000-8000-000000000005',
  classmates: '7e000000-0000-4000-8000-000000000006',
};

/** `@Maya` in a text becomes a mention. */
export type GroupLine = [sender: PersonKey, text: string];

/** Lines are a minute apart. `mode` and the unread lines are Maya's; everyone else has read all. */
export interface GroupChat {
  conversationId: string;
  name: string;
  owner: PersonKey;
  members: PersonKey[];
  /** Added just before the first line. */
  newMembers?: PersonKey[];
  mode: MembershipMode;
  minutesAgo: number;
  readLines: GroupLine[];
  unreadLines: GroupLine[];
}

export const GROUP_CHATS: GroupChat[] = [
  {
    conversationId: GROUP_IDS.launchTeam,
    name: 'Launch team',
    owner: 'priya',
    members: ['chen', 'aiko', 'tomas', 'maya', 'jonas'],
    newMembers: ['omar', 'linh'],
    mode: 'notify',
    minutesAgo: 24,
    readLines: [
      ['chen', '样品明天上午寄出。'],
      ['omar', 'Great, I’ll tell the warehouse'],
      ['maya', 'Welcome, both! Review is on Thursday'],
    ],
    unreadLines: [['priya', '@Maya can you check page two?']],
  },
  {
    conversationId: GROUP_IDS.family,
    name: 'Family',
    owner: 'maya',
    members: ['ingrid', 'sam'],
    mode: 'mute',
    minutesAgo: 90,
    readLines: [
      ['ingrid', 'Is Sam coming on Sunday?'],
      ['sam', 'Only if there are cinnamon buns'],
      ['maya', 'Save me two!'],
      ['ingrid', 'The dough is already rising'],
    ],
    unreadLines: [],
  },
  {
    conversationId: GROUP_IDS.hikers,
    name: 'Weekend hikers',
    owner: 'maya',
    members: ['aiko', 'tomas', 'lucia', 'sam', 'jonas', 'chen', 'omar', 'priya', 'linh'],
    mode: 'assistant',
    minutesAgo: 12,
    readLines: [['maya', 'Ridge trail next Saturday?']],
    unreadLines: [
      ['aiko', 'Count me in'],
      ['tomas', 'Forecast says sun until four'],
      ['tomas', 'So let’s start early'],
      ['lucia', '¡Yo llevo la tortilla!'],
      ['sam', 'How early is early?'],
      ['aiko', 'Seven at the station'],
      ['jonas', '@Maya are you driving?'],
    ],
  },
  {
    conversationId: GROUP_IDS.neighbours,
    name: 'Maple Street neighbours',
    owner: 'sam',
    members: ['ben', 'leo', 'ingrid', 'maya'],
    mode: 'assistant',
    minutesAgo: 42,
    readLines: [['maya', 'Has anyone seen a parcel for me?']],
    unreadLines: [
      ['leo', 'Not here, sorry'],
      ['ingrid', 'The van came by around nine'],
      ['leo', 'Bins go out tonight, by the way'],
      ['ben', 'Found it'],
      ['ben', 'The parcel is at number 12'],
    ],
  },
  {
    conversationId: GROUP_IDS.bookClub,
    name: 'Book club',
    owner: 'aiko',
    members: ['hana', 'lucia', 'maya'],
    mode: 'assistant',
    minutesAgo: 2 * HOUR_MINUTES,
    readLines: [['aiko', 'We meet at mine this month']],
    unreadLines: [
      ['lucia', 'No spoilers, I’m on page 80'],
      ['hana', 'Chapter six, anyone?'],
    ],
  },
  {
    conversationId: GROUP_IDS.classmates,
    name: 'Class of 2016',
    owner: 'tomas',
    members: ['zoe', 'leo', 'linh', 'jonas', 'maya'],
    mode: 'assistant',
    minutesAgo: 8 * DAY_MINUTES,
    readLines: [
      ['tomas', 'The hall is booked for the reunion'],
      ['zoe', 'Can’t wait to see everyone 🎉'],
    ],
    unreadLines: [],
  },
];
