import type { Mutex } from 'es-toolkit';

export async function runWithMutex<Result>(mutex: Mutex, operation: () => Promise<Result>): Promise<Result> {
  await mutex.acquire();
  try {
    return await operation();
  } finally {
    mutex.release();
  }
}
