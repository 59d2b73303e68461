import { presenceSchema, userProfileSchema, type Presence, type UserLookup, type UserProfile } from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchProfile(http: HttpClient, userId: string): Promise<UserProfile> {
  const response = await http.get(`/users/${userId}`);
  return userProfileSchema.parse(response.data);
}

export async function lookUpUsers(http: HttpClient, lookup: UserLookup): Promise<UserProfile[]> {
  const response = await http.post('/users/lookup', lookup);
  return userProfileSchema.array().parse(response.data);
}

export async function fetchPresence(http: HttpClient): Promise<Presence[]> {
  const response = await http.get('/presence');
  return presenceSchema.array().parse(response.data);
}
