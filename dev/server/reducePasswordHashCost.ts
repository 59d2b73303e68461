import type * as Argon2 from '@node-rs/argon2';
import { vi } from 'vitest';

// Tests sign in thousands of times. A hash records its own cost, so `verify` becomes as cheap as `hash`.
vi.mock('@node-rs/argon2', async (importOriginal) => {
  const argon2 = await importOriginal<typeof Argon2>();
  return { ...argon2, hash: (password: string) => argon2.hash(password, { memoryCost: 8, timeCost: 1 }) };
});
