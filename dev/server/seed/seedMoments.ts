import type { Category } from '@tern/protocol';

import { uploadLandscapes } from './landscapePhotos';
import { MOMENTS, type SeedMoment } from './moments';
import { DAY_MINUTES, type SeedContext } from './SeedContext';
import { addComment, likeMoment, postMoment } from '../testing/moments';

async function seedMoment(
  { clients, server, setMinutesAgo }: SeedContext,
  { author, minutesAgo, text, photos = [], categoryName, likers = [], comments = [] }: SeedMoment,
): Promise<void> {
  setMinutesAgo(minutesAgo);
  const categories = await clients[author].callRoute<Category[]>('GET /categories');
  const momentId = await postMoment(clients[author], {
    text,
    photoIds: (await uploadLandscapes(clients[author], photos)).map(({ id }) => id),
    visibility: categoryName ? 'categories' : 'friends',
    categoryIds: categories.filter(({ name }) => name === categoryName).map(({ id }) => id),
  });

  for (const liker of likers) {
    server.clock.advanceSeconds(120);
    await likeMoment(clients[liker], momentId);
  }
  let previousCommentId: string | undefined;
  for (const [commenter, commentText] of comments) {
    server.clock.advanceSeconds(180);
    const replyToCommentId = commenter === author ? previousCommentId : undefined;
    previousCommentId = await addComment(clients[commenter], momentId, { text: commentText, replyToCommentId });
  }
}

export async function seedMoments(seedContext: SeedContext): Promise<void> {
  const { clients, server, setMinutesAgo } = seedContext;
  for (const moment of MOMENTS) {
    await seedMoment(seedContext, moment);
  }
  setMinutesAgo(DAY_MINUTES);
  await clients.maya.callRoute('PATCH /moments/status', { activityReadAt: server.clock.now().getTime() });
}
