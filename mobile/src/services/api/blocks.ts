import { userProfileSchema, type UserProfile } from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchBlockedUsers(http: HttpClient): Promise<UserProfile[]> {
  const response = await http.get('/blocks');
  return userProfileSchema.array().parse(response.data);
}

export async function blockUser(http: HttpClient, userId: string): Promise<void> {
  await http.put(`/blocks/${userId}`);
}

export async function unblockUser(http: HttpClient, userId: string): Promise<void> {
  await http.delete(`/blocks/${userId}`);
}
