import { randomUUID } from 'node:crypto';

import { uploadPhoto } from '@tern/dev/server/testing/attachments';
import { createCategory } from '@tern/dev/server/testing/contacts';
import { makeFriends } from '@tern/dev/server/testing/fixtures';
import { postMoment } from '@tern/dev/server/testing/moments';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import type { MomentAudience } from '@tern/protocol';
import { pull, remove } from 'es-toolkit';
import { expect } from 'vitest';

import type { ModelPost, MomentsModel } from './MomentsModel';

export interface MomentStep {
  model: MomentsModel;
  actor: TestClient;
  otherUser: TestClient;
  randomValue: number;
}

interface MomentAction {
  weight: number;
  /** Applies the action to the server and to the model. */
  runAction: (step: MomentStep) => Promise<void>;
}

function pickItem<Item>(items: Item[], randomValue: number): Item | undefined {
  return items[randomValue % items.length];
}

function pickOwnCategory({ model, actor, randomValue }: MomentStep) {
  return pickItem(
    model.categories.filter(({ ownerId }) => ownerId === actor.userId),
    randomValue,
  );
}

/** Sends the request also when the model forbids it, and checks that the server agrees. */
async function attemptRequest(actor: TestClient, isAllowed: boolean, route: string, body?: unknown) {
  expect((await actor.sendRequest(route, body)).status, route).toBe(isAllowed ? 204 : 404);
  return isAllowed;
}

function withRandomPost(runAction: (step: MomentStep, post: ModelPost) => Promise<void>) {
  return async (step: MomentStep) => {
    const post = pickItem(step.model.posts, step.randomValue);
    return post && runAction(step, post);
  };
}

export async function addFriend({ model, actor, otherUser }: MomentStep) {
  const [ownerId, friendId] = [actor.userId, otherUser.userId];
  if (
    !model.findContact(ownerId, friendId) &&
    !model.hasBlocked(ownerId, friendId) &&
    !model.hasBlocked(friendId, ownerId)
  ) {
    await makeFriends(actor, otherUser);
    model.contacts.push({ ownerId, friendId }, { ownerId: friendId, friendId: ownerId });
  }
}

async function removeFriend({ model, actor, otherUser }: MomentStep) {
  const userIds = [actor.userId, otherUser.userId];
  const removedContacts = remove(
    model.contacts,
    ({ ownerId, friendId }) => userIds.includes(ownerId) && userIds.includes(friendId),
  );
  if (removedContacts.length > 0) {
    await actor.callRoute(`DELETE /contacts/${otherUser.userId}`);
  }
}

async function toggleBlock({ model, actor, otherUser }: MomentStep) {
  const [block] = remove(model.blocks, ({ blockerId }) => blockerId === actor.userId);
  await actor.callRoute(block ? `DELETE /blocks/${block.blockedId}` : `PUT /blocks/${otherUser.userId}`);
  if (!block) {
    model.blocks.push({ blockerId: actor.userId, blockedId: otherUser.userId });
  }
}

export async function assignCategory(step: MomentStep) {
  const { model, actor, otherUser, randomValue } = step;
  const contact = model.findContact(actor.userId, otherUser.userId);
  if (contact && randomValue % 2 === 0) {
    const { id } = await createCategory(actor, randomUUID().slice(0, 8), [otherUser]);
    model.categories.push({ id, ownerId: actor.userId });
    contact.categoryId = id;
  } else if (contact) {
    contact.categoryId = pickOwnCategory(step)?.id;
    await actor.callRoute(`PATCH /contacts/${otherUser.userId}`, { categoryId: contact.categoryId ?? null });
  }
}

async function deleteCategory(step: MomentStep) {
  const category = pickOwnCategory(step);
  if (category) {
    await step.actor.callRoute(`DELETE /categories/${category.id}`);
    pull(step.model.categories, [category]);
    for (const contact of step.model.contacts.filter(({ categoryId }) => categoryId === category.id)) {
      contact.categoryId = undefined;
    }
  }
}

async function createPost(step: MomentStep) {
  const { model, actor, randomValue } = step;
  const category = pickOwnCategory(step);
  const audience: MomentAudience =
    category && randomValue % 2 === 0
      ? { visibility: 'categories', categoryIds: [category.id] }
      : { visibility: randomValue % 7 === 0 ? 'self' : 'friends', categoryIds: [] };
  const photoId = (await uploadPhoto(actor)).id;
  const id = await postMoment(actor, { ...audience, text: '1', photoIds: [photoId] });
  model.posts.unshift({
    ...audience,
    id,
    authorId: actor.userId,
    photoId,
    isDeleted: false,
    likerIds: [],
    comments: [],
  });
}

async function deletePost({ actor }: MomentStep, post: ModelPost) {
  if (await attemptRequest(actor, post.authorId === actor.userId, `DELETE /moments/${post.id}`)) {
    post.isDeleted = true;
  }
}

async function likePost({ model, actor }: MomentStep, post: ModelPost) {
  const isAccepted = await attemptRequest(actor, model.canSeePost(actor.userId, post), `PUT /moments/${post.id}/like`);
  if (isAccepted && !post.likerIds.includes(actor.userId)) {
    post.likerIds.push(actor.userId);
    model.addActivities(post, actor.userId);
  }
}

async function unlikePost({ model, actor }: MomentStep, post: ModelPost) {
  if (await attemptRequest(actor, model.canSeePost(actor.userId, post), `DELETE /moments/${post.id}/like`)) {
    pull(post.likerIds, [actor.userId]);
    remove(
      model.activities,
      (activity) => activity.post === post && activity.actorId === actor.userId && !activity.comment,
    );
  }
}

async function addComment({ model, actor, randomValue }: MomentStep, post: ModelPost) {
  const original = pickItem([undefined, ...post.comments], randomValue);
  const comment = { id: randomUUID(), authorId: actor.userId, replyToUserId: original?.authorId };
  const isAllowed = model.canSeeActor(actor.userId, post, original?.authorId ?? actor.userId);
  const body = { id: comment.id, text: '1', replyToCommentId: original?.id };
  if (await attemptRequest(actor, isAllowed, `POST /moments/${post.id}/comments`, body)) {
    post.comments.push(comment);
    model.addActivities(post, actor.userId, comment);
  }
}

async function deleteComment({ model, actor, randomValue }: MomentStep, post: ModelPost) {
  const comment = pickItem(post.comments, randomValue);
  if (!comment) {
    return;
  }
  const isAllowed =
    [comment.authorId, post.authorId].includes(actor.userId) && model.canSeeActor(actor.userId, post, comment.authorId);
  if (await attemptRequest(actor, isAllowed, `DELETE /moments/${post.id}/comments/${comment.id}`)) {
    pull(post.comments, [comment]);
    remove(model.activities, (activity) => activity.comment === comment);
  }
}

export const MOMENT_ACTIONS: Record<string, MomentAction> = {
  addFriend: { weight: 2, runAction: addFriend },
  removeFriend: { weight: 1, runAction: removeFriend },
  toggleBlock: { weight: 1, runAction: toggleBlock },
  assignCategory: { weight: 2, runAction: assignCategory },
  deleteCategory: { weight: 1, runAction: deleteCategory },
  createPost: { weight: 3, runAction: createPost },
  deletePost: { weight: 1, runAction: withRandomPost(deletePost) },
  likePost: { weight: 9, runAction: withRandomPost(likePost) },
  unlikePost: { weight: 2, runAction: withRandomPost(unlikePost) },
  addComment: { weight: 14, runAction: withRandomPost(addComment) },
  deleteComment: { weight: 2, runAction: withRandomPost(deleteComment) },
};
