import {
  phoneMatchSchema,
  presenceSchema,
  userProfileSchema,
  type PhoneMatch,
  type Presence,
  type UserLookup,
  type UserProfile,
} from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchProfile(http: HttpClient, userId: string): Promise<UserProfile> {
  const response = await http.get(`/users/${userId}`);
  return userProfileSchema.parse(response.data);
}

export async function fetchProfiles(http: HttpClient, userIds: string[]): Promise<UserProfile[]> {
  const response = await http.post('/users/profiles', { userIds });
  return userProfileSchema.array().parse(response.data);
}

export async function matchPhoneHashes(http: HttpClient, phoneHashes: string[]): Promise<PhoneMatch[]> {
  const response = await http.post('/users/phone-matches', { phoneHashes });
  return phoneMatchSchema.array().parse(response.data);
}

export async function lookUpUsers(http: HttpClient, lookup: UserLookup): Promise<UserProfile[]> {
  const response = await http.post('/users/lookup', lookup);
  return userProfileSchema.array().parse(response.data);
}

export async function fetchPresence(http: HttpClient): Promise<Presence[]> {
  const response = await http.get('/presence');
  return presenceSchema.array().parse(response.data);
}
