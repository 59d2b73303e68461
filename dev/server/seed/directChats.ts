import type { LandscapeName } from './drawLandscape';
import type { PersonKey } from './people';
import { DAY_MINUTES, HOUR_MINUTES } from './SeedContext';

/** Messages a minute apart. They are unread from the other person's last line on, unless `isRead` is set. */
export interface Exchange {
  members: [PersonKey, PersonKey];
  minutesAgo: number;
  lines: [sender: PersonKey, text: string, precedingAlbum?: LandscapeName[]][];
  isRead?: boolean;
}

/** Oldest first within each chat. */
export const EXCHANGES: Exchange[] = [
  {
    members: ['maya', 'lucia'],
    minutesAgo: DAY_MINUTES + 40,
    lines: [
      ['maya', 'Booked! I’m coming to Granada tomorrow ✈️'],
      ['lucia', '¡Qué alegría! Te preparo la habitación de invitados.'],
      ['lucia', '🎉🎉'],
      ['maya', 'Do I need a warm coat?'],
      ['lucia', 'Sí, por la noche hace mucho frío.'],
    ],
  },
  {
    members: ['maya', 'lucia'],
    minutesAgo: 8,
    lines: [
      ['lucia', 'Sierra Nevada 😍', ['sunset', 'morning', 'night']],

      ['maya', 'These are **unreal**. I land at six, so I’m free _all evening_'],
    ],
  },
  {
    members: ['maya', 'chen'],
    minutesAgo: 2 * DAY_MINUTES + 200,
    isRead: true,
    lines: [
      ['chen', 'The view from the factory roof', ['spring', 'morning']],
      ['maya', 'I would never get any work done'],
      ['chen', 'The moulds are finished. First samples this week'],
    ],
  },
  {
    members: ['maya', 'chen'],
    minutesAgo: 45,
    isRead: true,
    lines: [
      ['maya', 'Morning! Any news from the factory?'],
      ['chen', '样品明天上午寄出。'],
      ['chen', '我们明天去杭州开会'],
      ['maya', 'Great, send me the tracking number when you have it'],
    ],
  },
  {
    members: ['maya', 'priya'],
    minutesAgo: 3 * DAY_MINUTES + 310,
    isRead: true,
    lines: [
      ['priya', 'Your demo went down really well today'],
      ['maya', 'Even the part where the Wi-Fi died?'],
      ['priya', '_Especially_ that part. Nobody noticed'],
      ['priya', 'Could you write up the pricing options?'],
      ['maya', 'You’ll have them by **Thursday**'],
    ],
  },
  {
    members: ['maya', 'priya'],
    minutesAgo: 2 * HOUR_MINUTES,
    lines: [
      ['maya', 'Can we move our one-to-one to three?'],
      ['priya', 'हाँ, तीन बजे ठीक है।'],
      ['priya', 'I’ll book the small room'],
      ['priya', 'Bring the pricing notes too'],
    ],
  },
  {
    members: ['maya', 'omar'],
    minutesAgo: 4 * DAY_MINUTES + 130,
    isRead: true,
    lines: [
      ['omar', 'Legal has two small changes, both on page four'],
      ['maya', 'Fine by me. Can they sign this week?'],
      ['omar', 'I’m driving over to ask in person', ['desert']],
      ['maya', '🤞'],
    ],
  },
  {
    members: ['maya', 'omar'],
    minutesAgo: DAY_MINUTES + 10,
    isRead: true,
    lines: [
      ['maya', 'The contract is signed. Thank you for all the late nights!'],
      ['omar', 'مبروك! هذا خبر رائع.'],
      ['omar', 'Lunch is on me next week'],
    ],
  },
  {
    members: ['maya', 'jonas'],
    minutesAgo: DAY_MINUTES + 90,
    isRead: true,
    lines: [
      ['jonas', 'Das Wetter am Samstag sieht gut aus ☀️', ['morning', 'sunset', 'spring', 'night', 'desert']],
      ['maya', 'Then let’s do the lake route', ['winter']],
      ['jonas', 'Wer bringt das Zelt mit?'],
    ],
  },
  {
    members: ['maya', 'aiko'],
    minutesAgo: 4 * DAY_MINUTES + 75,
    isRead: true,
    lines: [
      ['aiko', 'I want this colour for my next glaze', ['night']],
      ['maya', 'Ambitious! See you at the studio'],
    ],
  },
  {
    members: ['maya', 'aiko'],
    minutesAgo: 3 * DAY_MINUTES,
    isRead: true,
    lines: [
      ['aiko', '今日はありがとう！楽しかったです。'],
      ['maya', 'My bowl survived the kiln, just about'],
      ['maya', 'Same time next week?'],
    ],
  },
  {
    members: ['maya', 'linh'],
    minutesAgo: 5 * DAY_MINUTES,
    lines: [
      ['linh', 'Chào chị! Em vừa gửi bản thiết kế mới.'],
      ['maya', 'Love the new icons. Two small notes in the file'],
    ],
  },
  {
    members: ['maya', 'sam'],
    minutesAgo: 9 * DAY_MINUTES,
    isRead: true,
    lines: [
      ['sam', 'Do you still have my drill?'],
      ['maya', 'Define “still”'],
      ['sam', 'Bring it on Sunday, thief 😄'],
    ],
  },
  {
    members: ['maya', 'tomas'],
    minutesAgo: 24 * DAY_MINUTES + 260,
    isRead: true,
    lines: [
      ['tomas', 'Serra da Estrela, before the snow', ['desert', 'spring', 'sunset']],
      ['maya', 'Adding it to the list for May'],
    ],
  },
  {
    members: ['maya', 'tomas'],
    minutesAgo: 16 * DAY_MINUTES,
    isRead: true,
    lines: [
      ['maya', 'Happy birthday, Tomás! 🎂'],
      ['tomas', 'Obrigado! Quando vens a Lisboa?'],
    ],
  },
  {
    members: ['lucia', 'tomas'],
    minutesAgo: 4 * HOUR_MINUTES,
    lines: [
      ['lucia', 'Maya llega hoy. ¿Te apuntas a cenar?'],
      ['tomas', 'Claro! Levo os pastéis de nata.'],
    ],
  },
];
