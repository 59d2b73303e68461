import { QueryObserver } from '@tanstack/query-core';
import { PROFILE_BATCH_MAX_SIZE, type UserProfile } from '@tern/protocol';
import { chunk, isEqual, keyBy } from 'es-toolkit';
import PQueue from 'p-queue';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { defineJsonTable } from '@/database/jsonTable';
import { selectUserProfile, type UserState } from '@/stores/userStore';

import { getContactsQueryOptions } from './contactQueries';
import { fetchProfiles } from '../api/users';
import type { SessionCore } from '../session/SessionCore';

const profilesTable = defineJsonTable<UserProfile>('profiles');

/** Resolves any user id to a profile: a friend's from the contacts, and anyone else's from a copy in SQLite. */
export interface UserDirectory {
  store: StoreApi<UserState>;
  /** Fetches the profiles in the background, each at most once a connection. Concurrent calls share requests. */
  requestProfiles: (userIds: string[]) => void;
  /** Returns the stored profile, or else fetches it. Undefined if the user is unknown and the device is offline. */
  loadProfile: (userId: string) => Promise<UserProfile | undefined>;
  /** Stores profiles that came with another response, which spares fetching them. */
  saveProfiles: (profiles: UserProfile[]) => Promise<void>;
}

export async function loadUserDirectory(
  core: Pick<SessionCore, 'adapters' | 'connection' | 'database' | 'http' | 'queryClient' | 'scope'>,
): Promise<UserDirectory> {
  const { connection, database, http, queryClient, scope } = core;
  const storedProfiles = await database.read(profilesTable.selectAll);
  const store = createStore<UserState>(() => ({ contacts: {}, profiles: storedProfiles }));
  const contactsObserver = new QueryObserver(queryClient, {
    ...getContactsQueryOptions(core),
    notifyOnChangeProps: ['data'],
  });
  const fetchQueue = new PQueue({ concurrency: 1 });
  const pendingUserIds = new Set<string>();
  const freshUserIds = new Set<string>();

  function indexContacts(): void {
    const previousFriendIds = Object.keys(store.getState().contacts);
    store.setState({ contacts: keyBy(contactsObserver.getCurrentResult().data ?? [], ({ user }) => user.id) });
    // A removed friend's profile no longer comes with the contacts.
    requestProfiles(previousFriendIds);
  }

  function markFresh(userId: string): void {
    pendingUserIds.delete(userId);
    freshUserIds.add(userId);
  }

  async function saveProfiles(profiles: UserProfile[]): Promise<void> {
    profiles.forEach((profile) => markFresh(profile.id));
    const changedProfiles = profiles.filter((profile) => !isEqual(profile, store.getState().profiles[profile.id]));
    if (changedProfiles.length > 0) {
      const profilesById = keyBy(changedProfiles, (profile) => profile.id);
      store.setState((state) => ({ profiles: { ...state.profiles, ...profilesById } }));
      await database.write((sqlite) => profilesTable.saveValues(sqlite, profilesById));
    }
  }

  /** The ids of a failed request stay pending until the next request or connect. */
  async function fetchPendingProfiles(): Promise<void> {
    // Yields once, so that the ids of all rows in one render share a request.
    await Promise.resolve();
    if (!connection.isOnline()) {
      return;
    }
    for (const userIds of chunk([...pendingUserIds], PROFILE_BATCH_MAX_SIZE)) {
      await saveProfiles(await fetchProfiles(http, userIds));
      userIds.forEach(markFresh);
    }
  }

  function requestProfiles(userIds: string[]): void {
    const { contacts } = store.getState();
    const staleUserIds = userIds.filter((userId) => !(userId in contacts) && !freshUserIds.has(userId));
    if (staleUserIds.length > 0) {
      staleUserIds.forEach((userId) => pendingUserIds.add(userId));
      scope.runInBackground(fetchQueue.add(fetchPendingProfiles));
    }
  }

  async function loadProfile(userId: string): Promise<UserProfile | undefined> {
    requestProfiles([userId]);
    if (!selectUserProfile(store.getState(), userId)) {
      await fetchQueue.onIdle();
    }
    return selectUserProfile(store.getState(), userId);
  }

  indexContacts();
  scope.addCleanup(contactsObserver.subscribe(indexContacts));
  connection.onEvent('profile:changed', (profile) => scope.runInBackground(saveProfiles([profile])));
  connection.onConnect(() => {
    freshUserIds.clear();
    requestProfiles([...pendingUserIds]);
  });
  return { store, requestProfiles, loadProfile, saveProfiles };
}
