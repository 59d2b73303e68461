import { noop } from 'es-toolkit';

const STORAGE_KEY = 'deviceKey';
// Long enough for the previous page of a reloading tab to release its lock.
const LOCK_TIMEOUT_MS = 2000;

/** Holds the lock until the page unloads. Resolves with false if another tab holds it. */
function acquirePageLock(name: string): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        return new Promise(noop);
      })
      .catch(() => resolve(false));
  });
}

/** Returns the key of this tab's device. It survives a reload, and a duplicated tab gets a new one. */
export async function claimDeviceKey(): Promise<string> {
  const storedKey = sessionStorage.getItem(STORAGE_KEY);
  if (storedKey && (await acquirePageLock(storedKey))) {
    return storedKey;
  }
  const deviceKey = crypto.randomUUID();
  sessionStorage.clear();
  sessionStorage.setItem(STORAGE_KEY, deviceKey);
  await acquirePageLock(deviceKey);
  return deviceKey;
}
