import { randomUUID } from 'node:crypto';

import type {
  Moment,
  MomentActivity,
  MomentActivityPage,
  MomentPage,
  MomentStatus,
  NewMoment,
  NewMomentComment,
} from '@tern/protocol';

import type { TestClient } from './TestClient';

/** Posts for all friends unless `fields` say otherwise, and returns the post's id. */
export async function postMoment(author: TestClient, fields: Partial<NewMoment> = {}): Promise<string> {
  const moment = { id: randomUUID(), text: 'Hello', visibility: 'friends', ...fields };
  await author.callRoute('POST /moments', moment);
  return moment.id;
}

/** Returns the comment's id. */
export async function addComment(
  author: TestClient,
  momentId: string,
  fields: Partial<NewMomentComment> = {},
): Promise<string> {
  const comment = { id: randomUUID(), text: 'Nice', ...fields };
  await author.callRoute(`POST /moments/${momentId}/comments`, comment);
  return comment.id;
}

export function likeMoment(user: TestClient, momentId: string): Promise<void> {
  return user.callRoute(`PUT /moments/${momentId}/like`);
}

export function getMoment(viewer: TestClient, momentId: string): Promise<Moment> {
  return viewer.callRoute(`GET /moments/${momentId}`);
}

export async function listFeed(viewer: TestClient): Promise<Moment[]> {
  return (await viewer.callRoute<MomentPage>('GET /moments')).moments;
}

export async function listActivities(viewer: TestClient): Promise<MomentActivity[]> {
  return (await viewer.callRoute<MomentActivityPage>('GET /moments/activity')).activities;
}

export function getMomentStatus(viewer: TestClient): Promise<MomentStatus> {
  return viewer.callRoute('GET /moments/status');
}
