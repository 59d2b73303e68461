import { userProfileSchema, type NewGroup, type UserProfile } from '@tern/protocol';
import { z } from 'zod';

import type { HttpClient } from './createHttpClient';

const profileListSchema = z.array(userProfileSchema);

export async function createGroup(
  http: HttpClient,
  conversationId: string,
  fields: Omit<NewGroup, 'conversationId'>,
): Promise<void> {
  await http.post('/groups', { conversationId, ...fields });
}

export async function fetchGroupMembers(http: HttpClient, conversationId: string): Promise<UserProfile[]> {
  const response = await http.get(`/groups/${conversationId}/members`);
  return profileListSchema.parse(response.data);
}

export async function fetchMessageReaders(
  http: HttpClient,
  conversationId: string,
  seq: number,
): Promise<UserProfile[]> {
  const response = await http.get(`/groups/${conversationId}/messages/${seq}/readers`);
  return profileListSchema.parse(response.data);
}

export async function addGroupMembers(http: HttpClient, conversationId: string, userIds: string[]): Promise<void> {
  await http.post(`/groups/${conversationId}/members`, { userIds });
}

export async function removeGroupMember(http: HttpClient, conversationId: string, userId: string): Promise<void> {
  await http.delete(`/groups/${conversationId}/members/${userId}`);
}

export async function renameGroup(http: HttpClient, conversationId: string, name: string): Promise<void> {
  await http.put(`/groups/${conversationId}/name`, { name });
}

export async function transferGroupOwnership(http: HttpClient, conversationId: string, userId: string): Promise<void> {
  await http.put(`/groups/${conversationId}/owner`, { userId });
}

export async function leaveGroup(http: HttpClient, conversationId: string): Promise<void> {
  await http.delete(`/groups/${conversationId}/membership`);
}

export async function dissolveGroup(http: HttpClient, conversationId: string): Promise<void> {
  await http.delete(`/groups/${conversationId}`);
}

export async function routeGroupsToAssistant(http: HttpClient, conversationIds: string[]): Promise<void> {
  await http.post('/group-assistant/groups', { conversationIds });
}
