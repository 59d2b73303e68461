import {
  contactSchema,
  friendRequestSchema,
  type Contact,
  type ContactUpdate,
  type FriendRequest,
  type FriendRequestAnswer,
  type NewFriendRequest,
} from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchContacts(http: HttpClient): Promise<Contact[]> {
  const response = await http.get('/contacts');
  return contactSchema.array().parse(response.data);
}

export async function updateContact(http: HttpClient, userId: string, update: ContactUpdate): Promise<void> {
  await http.patch(`/contacts/${userId}`, update);
}

export async function removeFriend(http: HttpClient, userId: string): Promise<void> {
  await http.delete(`/contacts/${userId}`);
}

export async function fetchFriendRequests(http: HttpClient): Promise<FriendRequest[]> {
  const response = await http.get('/friend-requests');
  return friendRequestSchema.array().parse(response.data);
}

export async function sendFriendRequest(http: HttpClient, request: NewFriendRequest): Promise<void> {
  await http.post('/friend-requests', request);
}

export async function answerFriendRequest(
  http: HttpClient,
  requestId: string,
  answer: FriendRequestAnswer,
): Promise<void> {
  await http.patch(`/friend-requests/${requestId}`, answer);
}

export async function withdrawFriendRequest(http: HttpClient, requestId: string): Promise<void> {
  await http.delete(`/friend-requests/${requestId}`);
}
