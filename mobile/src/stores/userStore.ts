import type { Contact, UserProfile } from '@tern/protocol';

/** Every user that this device knows. Both records are keyed by user id. */
export interface UserState {
  contacts: Record<string, Contact>;
  profiles: Record<string, UserProfile>;
}

export function selectUserProfile(state: UserState, userId: string): UserProfile | undefined {
  return state.contacts[userId]?.user ?? state.profiles[userId];
}
