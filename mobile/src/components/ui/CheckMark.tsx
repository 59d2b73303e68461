import type { ReactNode } from 'react';

import { Icon } from './Icon';

/** Decorative: the enclosing row carries the role and the checked state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? <Icon name="check-circle" color="link" /> : <Icon name="radio-button-unchecked" />;
}
