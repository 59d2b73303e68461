import { accountSchema, type Account, type AccountUpdate } from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchAccount(http: HttpClient): Promise<Account> {
  const response = await http.get('/account');
  return accountSchema.parse(response.data);
}

export async function updateAccount(http: HttpClient, update: AccountUpdate): Promise<Account> {
  const response = await http.patch('/account', update);
  return accountSchema.parse(response.data);
}
