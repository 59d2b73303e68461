import type { ReactNode } from 'react';

import { MomentList } from '@/components/moments/MomentList';
import type { ScreenProps } from '@/navigation/routes';

export function UserMomentsScreen({ route }: ScreenProps<'UserMoments'>): ReactNode {
  return <MomentList authorId={route.params.userId} />;
}
