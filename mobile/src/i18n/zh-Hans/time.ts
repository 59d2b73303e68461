export const time = {
  today: '今天',
  yesterday: '昨天',
  online: '在线',
  lastSeen: {
    justNow: '刚刚在线',
    minutes_other: '{{count}} 分钟前在线',
    hours_other: '{{count}} 小时前在线',
    yesterday: '昨天在线',
    day: '最后在线：{{day}}',
  },
  patterns: {
    time24: 'HH:mm',
    time12: 'ah:mm',
    month: 'yyyy年M月',
    short: { weekday: 'EEE', date: 'M月d日', dateWithYear: 'yyyy/M/d' },
    long: { weekday: 'EEEE', date: 'M月d日', dateWithYear: 'yyyy年M月d日' },
  },
};
