import { hasErrorCode } from '@tern/protocol';

import type { SecureStorage } from '@/adapters/DeviceAdapters';

import { createHttpClient } from '../api/createHttpClient';

const STORAGE_KEY = 'pendingRevocations';

async function loadTokens(storage: SecureStorage): Promise<string[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as string[];
}

/** Keeps the token of a signed-out session until the server has revoked it, so that signing out works offline. */
export async function addPendingRevocation(storage: SecureStorage, token: string): Promise<void> {
  await storage.setItem(STORAGE_KEY, JSON.stringify([...(await loadTokens(storage)), token]));
}

export async function sendPendingRevocations(storage: SecureStorage, apiUrl: string): Promise<void> {
  for (const token of await loadTokens(storage)) {
    const isRevoked = await createHttpClient(apiUrl, { token })
      .delete('/session')
      .then(
        () => true,
        (error: unknown) => hasErrorCode(error, 'session_invalid'),
      );
    if (isRevoked) {
      const remainingTokens = (await loadTokens(storage)).filter((storedToken) => storedToken !== token);
      await storage.setItem(STORAGE_KEY, JSON.stringify(remainingTokens));
    }
  }
}
