export const time = {
  today: 'Hôm nay',
  yesterday: 'Hôm qua',
  online: 'Trực tuyến',
  lastSeen: {
    justNow: 'Vừa mới truy cập',
    minutes_other: 'Truy cập {{count}} phút trước',
    hours_other: 'Truy cập {{count}} giờ trước',
    yesterday: 'Truy cập hôm qua',
    day: 'Truy cập vào {{day}}',
  },
  patterns: {
    time24: 'HH:mm',
    time12: 'h:mm a',
    month: "'Tháng' M 'năm' yyyy",
    short: { weekday: 'EEE', date: 'dd/MM', dateWithYear: 'dd/MM/yyyy' },
    long: { weekday: 'EEEE', date: "d 'tháng' M", dateWithYear: "d 'tháng' M, yyyy" },
  },
};
