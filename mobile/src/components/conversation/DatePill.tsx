import type { ReactNode } from 'react';

import { useServerNow, useTimeFormatter } from '@/hooks/app/useTime';

import { Pill } from './Pill';

export function DatePill({ timestamp }: { timestamp: number }): ReactNode {
  const { formatDay } = useTimeFormatter();
  return <Pill>{formatDay(timestamp, useServerNow())}</Pill>;
}
