import type { Moment } from '@tern/protocol';
import { memo, type ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/app/useAppNavigation';

import { FeedbackSummary } from './FeedbackSummary';
import { MomentCard } from './MomentCard';

export const MomentRow = memo(function MomentRow({ moment }: { moment: Moment }): ReactNode {
  const navigation = useAppNavigation();
  const momentId = moment.id;
  return (
    <MomentCard
      moment={moment}
      isFoldable
      onComment={() => navigation.navigate('MomentDetail', { momentId, isCommenting: true })}
    >
      <FeedbackSummary moment={moment} onPress={() => navigation.navigate('MomentDetail', { momentId })} />
    </MomentCard>
  );
});
