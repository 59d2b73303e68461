import type { ComponentProps, ReactNode } from 'react';

import { ListRow } from './ListRow';
import { SelectionMark, type SelectionMarkProps } from './SelectionMark';

type OptionRowProps = SelectionMarkProps &
  Pick<ComponentProps<typeof ListRow>, 'leading' | 'title' | 'subtitle' | 'onPress'>;

/** A list row that is a checkbox or a radio button. */
export function OptionRow({ type, isSelected, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <ListRow
      role={type}
      aria-checked={isSelected}
      trailing={<SelectionMark type={type} isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
