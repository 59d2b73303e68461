export const VISIBILITY_ICONS = {
  friends: { icon: 'people-alt', color: 'tile-blue' },
  categories: { icon: 'label', color: 'tile-amber' },
  self: { icon: 'lock', color: 'tile-slate' },
} as const;
