import type { AccountSettings } from '@tern/protocol';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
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
  return <SwitchRow {...rowProps} value={value} onChange={setValue} />;
}
