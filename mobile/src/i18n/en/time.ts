export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  online: 'Online',
  lastSeen: {
    justNow: 'Last seen just now',
    minutes_one: 'Last seen {{count}} minute ago',
    minutes_other: 'Last seen {{count}} minutes ago',
    hours_one: 'Last seen {{count}} hour ago',
    hours_other: 'Last seen {{count}} hours ago',
    yesterday: 'Last seen yesterday',
    day: 'Last seen {{day}}',
  },
  /** date-fns patterns. */
  patterns: {
    time24: 'H:mm',
    time12: 'h:mm a',
    month: 'LLLL yyyy',
    short: { weekday: 'EEE', date: 'd MMM', dateWithYear: 'd MMM yyyy' },
    long: { weekday: 'EEEE', date: 'd MMMM', dateWithYear: 'd MMMM yyyy' },
  },
} as const;
