/** Each has a contrast of at least 4.5:1 with white initials. */
export const AVATAR_COLORS = [
  '#2563EB',
  '#7C3AED',
  '#0F766E',
  '#BE185D',
  '#B45309',
  '#15803D',
  '#0E7490',
  '#4F46E5',
] as const;

/**
 * The default cover: a sky from top to horizon, a sun, and three ridges from far to near. The first two colours of the
 * sky and the ridges lie under white text, and have a contrast of at least 4.5:1 with it.
 */
export const COVER_PALETTES = [
  { sky: ['#3B2A85', '#7A54CC', '#DDA8FF'], sun: '#FEF3C7', ridges: ['#6045B0', '#483490', '#2F2568'] },
  { sky: ['#7A2560', '#C8445A', '#FDB070'], sun: '#FEF3C7', ridges: ['#9C3A6A', '#732F66', '#4A2352'] },
  { sky: ['#153E8A', '#2B72CC', '#9AD8FD'], sun: '#FFFFFF', ridges: ['#245CA8', '#1B4684', '#122F5C'] },
  { sky: ['#08474F', '#12826F', '#8FE3A8'], sun: '#FEF3C7', ridges: ['#0E6A62', '#0A524F', '#073B3A'] },
] as const;

/** Each has a contrast of at least 4.5:1 with an incoming bubble and with the message list's background. */
export const SENDER_NAME_COLORS = [
  { light: '#1D4ED8', dark: '#93C5FD' },
  { light: '#6D28D9', dark: '#C4B5FD' },
  { light: '#0F766E', dark: '#5EEAD4' },
  { light: '#BE185D', dark: '#F9A8D4' },
  { light: '#9A3412', dark: '#FDBA74' },
  { light: '#166534', dark: '#86EFAC' },
  { light: '#155E75', dark: '#67E8F9' },
  { light: '#4338CA', dark: '#A5B4FC' },
] as const;
