import type { IdentityProof } from '@tern/protocol';

import { changeAddress, changePassword, deleteAccount } from '../api/account';
import { createHttpClient } from '../api/createHttpClient';
import { ACCOUNT_QUERY_KEY } from '../queries/queryKeys';
import type { SessionCore } from '../session/SessionCore';

/** A change that needs the password, or a code sent to one of the account's addresses. */
export type ProtectedAction = { type: 'changePassword'; newPassword: string } | { type: 'deleteAccount' };

/** What the code that was sent to `address` is being entered for. */
export type AccountCodeIntent = (ProtectedAction | { type: 'changeAddress'; password: string }) & { address: string };

export async function runProtectedAction(
  { http, credentials }: SessionCore,
  action: ProtectedAction,
  proof: IdentityProof,
): Promise<void> {
  if (action.type === 'changePassword') {
    await changePassword(http, { proof, newPassword: action.newPassword });
  } else {
    // The deletion ends the session, which would abort a request of the session's own client.
    await deleteAccount(createHttpClient(credentials.apiUrl, { token: credentials.token }), proof);
  }
}

export async function submitAccountCode(core: SessionCore, intent: AccountCodeIntent, code: string): Promise<void> {
  const { address } = intent;
  if (intent.type === 'changeAddress') {
    const account = await changeAddress(core.http, { address, code, password: intent.password });
    core.queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
  } else {
    await runProtectedAction(core, intent, { address, code });
  }
}
