import type { ReactNode } from 'react';

import { MomentList } from '@/components/moments/MomentList';

export function MomentsScreen(): ReactNode {
  return <MomentList />;
}
