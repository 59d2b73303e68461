import {
  accountSchema,
  conversationSchema,
  serverStorageUsageSchema,
  type Account,
  type AccountUpdate,
  type AddressChange,
  type Conversation,
  type Credential,
  type IdentityProof,
  type PasswordChange,
  type ProfileUpdate,
  type ServerStorageUsage,
} from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchAccount(http: HttpClient): Promise<Account> {
  const response = await http.get('/account');
  return accountSchema.parse(response.data);
}

export async function updateAccount(http: HttpClient, update: AccountUpdate): Promise<Account> {
  const response = await http.patch('/account', update);
  return accountSchema.parse(response.data);
}

export async function updateProfile(http: HttpClient, update: ProfileUpdate): Promise<Account> {
  const response = await http.patch('/account/profile', update);
  return accountSchema.parse(response.data);
}

export async function checkCredential(http: HttpClient, credential: Credential): Promise<void> {
  await http.post('/account/credential-checks', credential);
}

export async function changeAddress(http: HttpClient, change: AddressChange): Promise<Account> {
  const response = await http.put('/account/address', change);
  return accountSchema.parse(response.data);
}

export async function changePassword(http: HttpClient, change: PasswordChange): Promise<void> {
  await http.put('/account/password', change);
}

export async function deleteAccount(http: HttpClient, proof: IdentityProof): Promise<void> {
  await http.post('/account/deletion', { proof });
}

export async function fetchServerStorageUsage(http: HttpClient): Promise<ServerStorageUsage> {
  const response = await http.get('/account/storage');
  return serverStorageUsageSchema.parse(response.data);
}

export async function openSelfConversation(http: HttpClient): Promise<Conversation> {
  const response = await http.put('/conversations/self');
  return conversationSchema.parse(response.data);
}
