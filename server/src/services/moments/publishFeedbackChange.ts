import { intersection } from 'es-toolkit';

import type { ServiceContext } from '../context';
import { listMomentViewerIds } from './listMomentViewerIds';

interface FeedbackChange {
  momentId: string;
  /** The user whose like or comment was added or removed. */
  actorId: string;
  /** The users whose activity list gained or lost a row. */
  recipientIds: string[];
}

/** Reaches only those who may see the like or comment. No response waits for it, as its cost grows with the audience. */
export function publishFeedbackChange(
  { backgroundTasks, database, events }: ServiceContext,
  { momentId, actorId, recipientIds }: FeedbackChange,
): void {
  backgroundTasks.start(
    listMomentViewerIds(database, momentId, actorId).then((viewerIds) => {
      events.publishToUsers(viewerIds, 'moment:changed', { momentId });
      events.publishToUsers(intersection(recipientIds, viewerIds), 'moment-activity:changed');
    }),
  );
}
