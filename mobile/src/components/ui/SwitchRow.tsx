import type { ComponentProps, ReactNode } from 'react';

import { CardRow } from './CardRow';
import { Switch } from './Switch';

type SwitchRowProps = ComponentProps<typeof Switch> & Pick<ComponentProps<typeof CardRow>, 'icon' | 'tileColor'>;

export function SwitchRow({ icon, tileColor, ...switchProps }: SwitchRowProps): ReactNode {
  return <CardRow icon={icon} tileColor={tileColor} label={switchProps.label} trailing={<Switch {...switchProps} />} />;
}
