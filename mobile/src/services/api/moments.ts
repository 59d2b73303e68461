import {
  momentActivityPageSchema,
  momentPageSchema,
  momentSchema,
  momentStatusSchema,
  translationSchema,
  type Moment,
  type MomentActivityPage,
  type MomentPage,
  type MomentReadPosition,
  type MomentStatus,
  type MomentTranslationRequest,
  type NewMoment,
  type NewMomentComment,
  type Translation,
} from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

/** Fetches a page of the feed, or of the timeline of `authorId`. */
export async function fetchMomentPage(
  http: HttpClient,
  authorId: string | undefined,
  cursor: string | null,
): Promise<MomentPage> {
  const response = await http.get(authorId ? `/users/${authorId}/moments` : '/moments', { params: { cursor } });
  return momentPageSchema.parse(response.data);
}

export async function fetchMoment(http: HttpClient, momentId: string): Promise<Moment> {
  const response = await http.get(`/moments/${momentId}`);
  return momentSchema.parse(response.data);
}

export async function createMoment(http: HttpClient, moment: NewMoment): Promise<void> {
  await http.post('/moments', moment);
}

export async function deleteMoment(http: HttpClient, momentId: string): Promise<void> {
  await http.delete(`/moments/${momentId}`);
}

export async function setMomentLiked(http: HttpClient, momentId: string, isLiked: boolean): Promise<void> {
  await http.request({ method: isLiked ? 'PUT' : 'DELETE', url: `/moments/${momentId}/like` });
}

export async function addMomentComment(http: HttpClient, momentId: string, comment: NewMomentComment): Promise<void> {
  await http.post(`/moments/${momentId}/comments`, comment);
}

export async function deleteMomentComment(http: HttpClient, momentId: string, commentId: string): Promise<void> {
  await http.delete(`/moments/${momentId}/comments/${commentId}`);
}

export async function translateMoment(
  http: HttpClient,
  momentId: string,
  request: MomentTranslationRequest,
): Promise<Translation> {
  const response = await http.post(`/moments/${momentId}/translate`, request);
  return translationSchema.parse(response.data);
}

export async function fetchMomentActivityPage(http: HttpClient, cursor: string | null): Promise<MomentActivityPage> {
  const response = await http.get('/moments/activity', { params: { cursor } });
  return momentActivityPageSchema.parse(response.data);
}

export async function fetchMomentStatus(http: HttpClient): Promise<MomentStatus> {
  const response = await http.get('/moments/status');
  return momentStatusSchema.parse(response.data);
}

export async function markMomentsRead(http: HttpClient, position: Partial<MomentReadPosition>): Promise<void> {
  await http.patch('/moments/status', position);
}
