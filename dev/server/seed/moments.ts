import type { LandscapeName } from './drawLandscape';
import type { PersonKey } from './people';
import { DAY_MINUTES, HOUR_MINUTES } from './SeedContext';

export interface SeedMoment {
  author: PersonKey;
  minutesAgo: number;
  text: string;
  photos?: LandscapeName[];
  /** Limits the post to the author's category of this name. */
  categoryName?: string;
  likers?: PersonKey[];
  /** A comment by the post's author replies to the one before it. */
  comments?: [author: PersonKey, text: string][];
}

export const MOMENTS: SeedMoment[] = [
  {
    author: 'lucia',
    minutesAgo: 25,
    text: 'Tres días sin cobertura. Valió la pena.',
    photos: ['sunset', 'morning', 'desert', 'spring', 'night', 'winter'],
    likers: ['maya', 'aiko', 'tomas'],
    comments: [
      ['aiko', 'That second one is a postcard'],
      ['lucia', 'Come next time!'],
    ],
  },
  {
    author: 'chen',
    minutesAgo: 2 * HOUR_MINUTES,
    text: 'First run of the year, 10 km done.',
    photos: ['spring'],
    likers: ['priya'],
    comments: [['priya', 'And still first in the office 💪']],
  },
  {
    author: 'maya',
    minutesAgo: 5 * HOUR_MINUTES,
    text: 'Offsite day one. Hard to look at slides with this outside the window.',
    photos: ['morning', 'desert', 'sunset'],
    categoryName: 'Work',
    likers: ['chen', 'linh'],
    comments: [['omar', 'منظر رائع! نراكم غدًا.']],
  },
  {
    author: 'jonas',
    minutesAgo: DAY_MINUTES + 3 * HOUR_MINUTES,
    text:
      'Nach zwölf Jahren in Berlin ziehe ich im Frühling zurück in die Berge. Die Entscheidung ist mir nicht ' +
      'leichtgefallen, denn ich lasse wunderbare Menschen zurück.\n\nDas Haus hat ein Gästezimmer, einen alten ' +
      'Kachelofen und einen Wanderweg direkt vor der Tür. Ihr seid alle eingeladen. Bringt feste Schuhe mit!',
    likers: ['maya', 'lucia'],
    comments: [
      ['maya', 'Booking the guest room for June'],
      ['jonas', 'It’s yours'],
    ],
  },
  {
    author: 'aiko',
    minutesAgo: 2 * DAY_MINUTES,
    text: '朝と夜、同じ窓から。',
    photos: ['winter', 'night'],
    likers: ['lucia'],
  },
  {
    author: 'maya',
    minutesAgo: 8 * DAY_MINUTES,
    text: 'Home for the holidays ❄️',
    photos: ['winter', 'sunset', 'night', 'morning'],
    likers: ['ingrid', 'sam', 'lucia'],
    comments: [
      ['ingrid', 'Så fint att ha dig hemma!'],
      ['sam', 'Photo credit: me'],
      ['maya', 'You held the thermos'],
    ],
  },
];
