import type { Moment } from '@tern/protocol';

import { requireRow } from '../../database/requireRow';
import type { ServiceContext } from '../context';
import { requireVisibleMoment, type MomentKey } from './momentAccess';
import { serializeMoments } from './serializeMoments';

/** Returns the post with all the likes and comments that the viewer may see. */
export async function getMoment({ database }: ServiceContext, key: MomentKey): Promise<Moment> {
  const moment = await requireVisibleMoment(database, key);
  return requireRow(await serializeMoments(database, [moment], { viewerId: key.viewerId }));
}
