export const time = {
  today: 'आज',
  yesterday: 'कल',
  online: 'ऑनलाइन',
  lastSeen: {
    justNow: 'अभी-अभी ऑनलाइन थे',
    minutes_one: '{{count}} मिनट पहले ऑनलाइन थे',
    minutes_other: '{{count}} मिनट पहले ऑनलाइन थे',
    hours_one: '{{count}} घंटा पहले ऑनलाइन थे',
    hours_other: '{{count}} घंटे पहले ऑनलाइन थे',
    yesterday: 'कल ऑनलाइन थे',
    day: '{{day}} को ऑनलाइन थे',
  },
  patterns: {
    time24: 'H:mm',
    time12: 'h:mm a',
    month: 'LLLL yyyy',
    short: { weekday: 'EEE', date: 'd MMM', dateWithYear: 'd MMM yyyy' },
    long: { weekday: 'EEEE', date: 'd MMMM', dateWithYear: 'd MMMM yyyy' },
  },
};
