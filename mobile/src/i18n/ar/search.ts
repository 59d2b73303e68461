export const search = {
  intro: {
    title: 'البحث في Tern',
    description: 'ابحث عن جهات الاتصال والمحادثات والرسائل والملفات. يشمل البحث الترجمات أيضًا.',
  },
  sections: {
    recent: 'المحادثات الأخيرة',
    contacts: 'جهات الاتصال',
    chats: 'المحادثات',
    messages: 'الرسائل',
    files: 'الملفات',
  },
  showMore: {
    contacts: 'المزيد من جهات الاتصال',
    chats: 'المزيد من المحادثات',
    messages: 'المزيد من الرسائل',
    files: 'المزيد من الملفات',
  },
  searching: 'جارٍ البحث…',
  cacheOnly: 'تظهر الرسائل المحفوظة على هذا الهاتف فقط.',
  fileDetails: '{{size}} · {{chat}}',
  close: 'إغلاق البحث',
  position: '{{position}} من {{total}}',
  positionOfMore: '{{position}} من {{total}}+',
  olderHit: 'نتيجة أقدم',
  newerHit: 'نتيجة أحدث',
};
