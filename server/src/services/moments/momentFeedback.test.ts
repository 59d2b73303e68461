import { createUser, makeFriends } from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';
import {
  addComment,
  getMoment,
  getMomentStatus,
  likeMoment,
  listActivities,
  listFeed,
  postMoment,
} from '@tern/dev/server/testing/moments';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { deleteUserMoments } from './deleteUserMoments';

const server = await startSuiteServer();

/** `friend` and `otherFriend` are friends of the author, but not of each other. */
async function createPost(text = 'Hello') {
  const author = await createUser(server);
  const [friend, otherFriend] = await Promise.all([
    createFriend(server, author, 'Bob'),
    createFriend(server, author, 'Carol'),
  ]);
  return { author, friend, otherFriend, momentId: await postMoment(author, { text }) };
}

describe('likes and comments', () => {
  it('stores one comment for a repeated request', async () => {
    const { author, friend, momentId } = await createPost();
    const id = await addComment(friend, momentId);

    await addComment(friend, momentId, { id });

    expect((await getMoment(author, momentId)).commentCount).toBe(1);
  });

  it.each([0, 501])('rejects a comment of %i characters', async (length) => {
    const { friend, momentId } = await createPost();

    await expect(addComment(friend, momentId, { text: 'a'.repeat(length) })).rejects.toThrow('invalid_request');
  });

  it('lists only the latest comments in the feed', async () => {
    const { author, friend, momentId } = await createPost();
    for (const index of range(6)) {
      await addComment(friend, momentId, { text: String(index) });
    }

    const [moment] = await listFeed(author);

    expect(moment).toMatchObject({ commentCount: 6, comments: ['2', '3', '4', '5'].map((text) => ({ text })) });
  });

  it('publishes no event to a viewer who may not see the like', async () => {
    const { author, friend, otherFriend, momentId } = await createPost();

    await likeMoment(friend, momentId);
    await server.context.backgroundTasks.waitUntilIdle();

    expect(await author.getEvents('moment:changed')).toEqual([{ momentId }]);
    expect(await otherFriend.getEvents('moment:changed')).toEqual([]);
  });

  it('lists no activity from the time of a block after unblocking', async () => {
    const { friend, otherFriend, momentId } = await createPost();
    await makeFriends(friend, otherFriend);
    const replyToCommentId = await addComment(friend, momentId);
    await friend.callRoute(`PUT /blocks/${otherFriend.userId}`);
    await addComment(otherFriend, momentId, { replyToCommentId });

    await friend.callRoute(`DELETE /blocks/${otherFriend.userId}`);

    expect(await listActivities(friend)).toEqual([]);
  });

  it('leaves nothing of a deleted user', async () => {
    const { author, friend, momentId } = await createPost();
    await Promise.all([likeMoment(friend, momentId), addComment(friend, momentId), postMoment(friend)]);

    await server.context.database.transaction((transaction) => deleteUserMoments(transaction, friend.userId));

    expect(await listFeed(author)).toMatchObject([{ id: momentId, likeCount: 0, commentCount: 0 }]);
    expect(await listActivities(author)).toEqual([]);
  });
});

describe('read positions', () => {
  it('clears the unread post once the feed is read', async () => {
    const { friend } = await createPost();
    const { newestUnreadAt } = await getMomentStatus(friend);

    await friend.callRoute('PATCH /moments/status', { feedReadAt: newestUnreadAt });

    expect(await getMomentStatus(friend)).toMatchObject({ feedReadAt: newestUnreadAt, newestUnreadAt: null });
  });

  it('never moves back', async () => {
    const user = await createUser(server);
    await user.callRoute('PATCH /moments/status', { feedReadAt: 2000, activityReadAt: 2000 });

    await user.callRoute('PATCH /moments/status', { feedReadAt: 1000 });

    expect(await getMomentStatus(user)).toMatchObject({ feedReadAt: 2000, activityReadAt: 2000 });
  });

  it('does not cover later activity with a position in the future', async () => {
    const { author, friend, otherFriend, momentId } = await createPost();
    await likeMoment(friend, momentId);
    await author.callRoute('PATCH /moments/status', { activityReadAt: Date.UTC(3000, 0) });
    server.clock.advanceSeconds(1);

    await likeMoment(otherFriend, momentId);

    expect((await getMomentStatus(author)).unreadActivityCount).toBe(1);
  });
});

describe('translation', () => {
  it('asks the translator once for two viewers', async () => {
    const text = 'Tres días sin cobertura. Valió la pena.';
    const { friend, otherFriend, momentId } = await createPost(text);
    await friend.callRoute(`POST /moments/${momentId}/translate`, { target: 'en' });

    const translation = await otherFriend.callRoute(`POST /moments/${momentId}/translate`, { target: 'en-GB' });

    expect(translation).toEqual({ sourceLanguage: 'es', text: `[es→en] ${text}` });
    expect(server.translator.requestedTexts.filter((requestedText) => requestedText === text)).toHaveLength(1);
  });

  it('translates a comment', async () => {
    const { author, friend, momentId } = await createPost();
    const commentId = await addComment(friend, momentId, { text: '今日はありがとう' });

    const translation = await author.callRoute(`POST /moments/${momentId}/translate`, { commentId, target: 'en' });

    expect(translation).toMatchObject({ text: '[ja→en] 今日はありがとう' });
  });
});
