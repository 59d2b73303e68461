import type { ReactNode } from 'react';

import { Icon } from './Icon';

const SELECTED_ICONS = { checkbox: 'check-circle', radio: 'radio-button-checked' } as const;

export interface SelectionMarkProps {
  type: keyof typeof SELECTED_ICONS;
  isSelected: boolean;
}

/** Decorative: the enclosing control carries the role and the checked state. */
export function SelectionMark({ type, isSelected }: SelectionMarkProps): ReactNode {
  return isSelected ? <Icon name={SELECTED_ICONS[type]} color="link" /> : <Icon name="radio-button-unchecked" />;
}
