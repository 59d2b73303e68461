export const time = {
  today: 'Hoy',
  yesterday: 'Ayer',
  online: 'En línea',
  lastSeen: {
    justNow: 'Últ. vez hace un momento',
    minutes_one: 'Últ. vez hace {{count}} minuto',
    minutes_many: 'Últ. vez hace {{count}} de minutos',
    minutes_other: 'Últ. vez hace {{count}} minutos',
    hours_one: 'Últ. vez hace {{count}} hora',
    hours_many: 'Últ. vez hace {{count}} de horas',
    hours_other: 'Últ. vez hace {{count}} horas',
    yesterday: 'Últ. vez ayer',
    day: 'Últ. vez el {{day}}',
  },
  patterns: {
    time24: 'H:mm',
    time12: 'h:mm aaaa',
    month: "LLLL 'de' yyyy",
    short: { weekday: 'EEE', date: 'd MMM', dateWithYear: 'd MMM yyyy' },
    long: { weekday: 'EEEE', date: "d 'de' MMMM", dateWithYear: "d 'de' MMMM 'de' yyyy" },
  },
};
