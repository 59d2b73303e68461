import type { Account } from '@tern/protocol';

import type { UserRow } from '../../database/schema/accounts';
import { serializeProfile } from '../users/serializeProfile';

export function serializeAccount(user: UserRow): Account {
  return {
    ...serializeProfile(user),
    email: user.email,
    hasPhoneNumber: user.phoneHmac !== null,
    discoverableByPhone: user.discoverableByPhone,
    preferredLanguage: user.preferredLanguage,
  };
}
