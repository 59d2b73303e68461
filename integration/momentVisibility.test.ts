import { downloadAttachment } from '@tern/dev/server/testing/attachments';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { getMomentStatus, listActivities, listFeed } from '@tern/dev/server/testing/moments';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import { MOMENT_LIST_COMMENT_COUNT, MOMENT_PAGE_SIZE } from '@tern/protocol';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addFriend, assignCategory, MOMENT_ACTIONS } from './support/momentActions';
import { MomentsModel, type ModelPost } from './support/MomentsModel';

const SEED = Number(process.env.MOMENTS_SEED ?? 20_270_108);
const RUN_COUNT = Number(process.env.MOMENTS_RUN_COUNT ?? 3);
const USER_COUNT = 5;

const server = await startSuiteServer();

const pairArbitrary = fc.record({
  actorIndex: fc.nat(USER_COUNT - 1),
  otherUserOffset: fc.integer({ min: 1, max: USER_COUNT - 1 }),
  randomValue: fc.nat(1000),
});
const actionArbitrary = fc.oneof(
  ...Object.entries(MOMENT_ACTIONS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) })),
);
const scenarioArbitrary = fc.record({
  friendPairs: fc.array(pairArbitrary, { minLength: 12, maxLength: 18 }),
  steps: fc.array(fc.tuple(actionArbitrary, pairArbitrary), { minLength: 60, maxLength: 80 }),
});

async function compareLists(model: MomentsModel, viewer: TestClient, users: TestClient[]) {
  const expectedFeed = model
    .listPosts(viewer.userId)
    .map((post) => ({ ...post, comments: post.comments.slice(-MOMENT_LIST_COMMENT_COUNT) }));
  const expectedActivities = model.listActivities(viewer.userId);
  const hasFriendPost = expectedFeed.some(({ author }) => author.id !== viewer.userId);

  expect(await listFeed(viewer)).toMatchObject(expectedFeed.slice(0, MOMENT_PAGE_SIZE));
  expect(await listActivities(viewer)).toMatchObject(expectedActivities.slice(0, MOMENT_PAGE_SIZE));
  expect(await getMomentStatus(viewer)).toMatchObject({
    newestUnreadAt: hasFriendPost ? expect.any(Number) : null,
    unreadActivityCount: expectedActivities.length,
  });
  for (const { userId } of users) {
    const moments = expectedFeed.filter(({ author }) => author.id === userId);
    expect(await viewer.callRoute(`GET /users/${userId}/moments`)).toMatchObject({ moments });
  }
}

async function comparePost(model: MomentsModel, viewer: TestClient, post: ModelPost) {
  const expectedPost = model.listPosts(viewer.userId).find(({ id }) => id === post.id);
  const expectedStatus = expectedPost ? 200 : 404;
  const translationRoute = `POST /moments/${post.id}/translate`;

  expect((await viewer.sendRequest(`GET /moments/${post.id}`)).body).toMatchObject(
    expectedPost ?? { code: 'not_found' },
  );
  expect((await downloadAttachment(viewer, post.photoId)).status).toBe(expectedStatus);
  expect((await downloadAttachment(viewer, post.photoId, 'thumbnail')).status).toBe(expectedStatus);
  expect((await viewer.sendRequest(translationRoute, { target: 'en' })).status).toBe(expectedStatus);
  for (const { id: commentId, authorId } of post.comments) {
    const { status } = await viewer.sendRequest(translationRoute, { commentId, target: 'en' });
    expect(status).toBe(model.canSeeActor(viewer.userId, post, authorId) ? 200 : 404);
  }
}

it('shows each user on every route what the reference model allows', { timeout: RUN_COUNT * 30_000 }, async () => {
  const property = fc.asyncProperty(fc.noBias(scenarioArbitrary), async ({ friendPairs, steps }) => {
    const model = new MomentsModel();
    const users = await Promise.all(range(USER_COUNT).map(() => createUser(server)));

    function buildStep({ actorIndex, otherUserOffset, randomValue }: (typeof friendPairs)[number]) {
      return {
        model,
        randomValue,
        actor: users[actorIndex],
        otherUser: users[(actorIndex + otherUserOffset) % USER_COUNT],
      };
    }

    for (const pair of friendPairs) {
      await addFriend(buildStep(pair));
      await assignCategory(buildStep(pair));
    }
    for (const [actionName, pair] of steps) {
      server.clock.advanceSeconds(1);
      await MOMENT_ACTIONS[actionName].runAction(buildStep(pair));
    }

    for (const viewer of users) {
      await Promise.all([
        compareLists(model, viewer, users),
        ...model.posts.map((post) => comparePost(model, viewer, post)),
      ]);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
