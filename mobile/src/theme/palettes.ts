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
 * The default cover: a sky from top to horizon, a sun, and three ridges from far to near. The top of the sky and the
 * two near ridges lie under white text, and have a contrast of at least 4.5:1 with it.
 */
export const COVER_PALETTES = [
  { sky: ['#4C3699', '#C084FC'], sun: '#FEF3C7', ridges: ['#7C5CC4', '#55409E', '#352A73'] },
  { sky: ['#BE4238', '#FDBA74'], sun: '#FEF3C7', ridges: ['#C0527A', '#8B3A72', '#532860'] },
  { sky: ['#216CB3', '#BAE6FD'], sun: '#FFFFFF', ridges: ['#6FA3CC', '#34797B', '#14532D'] },
  { sky: ['#0F766E', '#BBF7D0'], sun: '#FFFFFF', ridges: ['#5CBFA0', '#1F7A70', '#134E4A'] },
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
