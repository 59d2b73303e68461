import type { AccountSettings } from '@tern/protocol';
import type { ReactNode } from 'react';

import { CardRow } from '@/components/ui/CardRow';
import type { IconName } from '@/components/ui/Icon';
import { Switch } from '@/components/ui/Switch';
import { useAccountSetting } from '@/hooks/account/useAccountSetting';
import type { ColorName } from '@/theme/theme';

interface SettingSwitchRowProps {
  name: Exclude<keyof AccountSettings, 'preferredLanguage'>;
  icon: IconName;
  tileColor: ColorName;
  label: string;
}

export function SettingSwitchRow({ name, ...rowProps }: SettingSwitchRowProps): ReactNode {
  const [value = false, setValue] = useAccountSetting(name);
  return <CardRow {...rowProps} trailing={<Switch label={rowProps.label} value={value} onChange={setValue} />} />;
}
