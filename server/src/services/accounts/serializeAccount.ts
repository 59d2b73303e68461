import { accountSettingsSchema, type Account } from '@tern/protocol';
import { pick } from 'es-toolkit';

import type { UserRow } from '../../database/schema/accounts';
import { serializeProfile } from '../users/serializeProfile';

export function serializeAccount(user: UserRow): Account {
  return {
    ...serializeProfile(user),
    email: user.email,
    hasPhoneNumber: user.phoneHmac !== null,
    ...pick(user, accountSettingsSchema.keyof().options),
  };
}
