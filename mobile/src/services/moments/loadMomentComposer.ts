import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalFile } from '@/adapters/Files';

import { MOMENT_LISTS_QUERY_KEY, trimCachedPages } from './momentCache';
import { buildNewMoment, draftSetting, EMPTY_DRAFT, findCurrentAttempt, type MomentDraft } from './momentDraft';
import { ignoreNotFound } from './momentQueries';
import { createMoment, deleteMoment, fetchMoment } from '../api/moments';
import type { SessionCore } from '../session/SessionCore';
import type { Transfers } from '../transfers/loadTransfers';

export interface MomentComposerState {
  draft: MomentDraft;
  status: 'editing' | 'uploading' | 'submitting';
  /** Why the last attempt failed. */
  error: unknown;
}

/** The device's one draft. It is stored on every change, and posting continues after its screen has closed. */
export interface MomentComposer {
  store: StoreApi<MomentComposerState>;
  updateDraft: (changes: Partial<MomentDraft>) => void;
  addPhotos: (files: LocalFile[]) => Promise<void>;
  removePhoto: (photoId: string) => void;
  discardDraft: () => void;
  /** Resolves with whether the draft was posted. A failure is kept in the store. */
  postDraft: () => Promise<boolean>;
  /** Returns to editing. It has no effect once the status is `submitting`. */
  cancelPosting: () => void;
}

export async function loadMomentComposer(core: SessionCore, transfers: Transfers): Promise<MomentComposer> {
  const { adapters, connection, database, http, queryClient, scope } = core;
  const storedDraft = await draftSetting.loadValue(database);
  const store = createStore<MomentComposerState>(() => ({ draft: storedDraft, status: 'editing', error: null }));
  let attemptController = new AbortController();

  async function saveDraft(changes: Partial<MomentDraft>): Promise<void> {
    const draft = { ...store.getState().draft, ...changes };
    store.setState({ draft, error: null });
    await draftSetting.saveValue(database, draft);
  }

  function updateDraft(changes: Partial<MomentDraft>): void {
    scope.runInBackground(saveDraft(changes));
  }

  function removePhoto(photoId: string): void {
    updateDraft({ photos: store.getState().draft.photos.filter(({ id }) => id !== photoId) });
    scope.runInBackground(transfers.deleteFile(photoId));
  }

  /** An unchanged draft repeats its request. An edited one replaces whatever its earlier attempts have posted. */
  async function submitDraft(draft: MomentDraft): Promise<void> {
    const moment = findCurrentAttempt(draft) ?? buildNewMoment(draft, adapters.crypto.createUuid());
    const outdatedAttempts = draft.attempts.filter(({ id }) => id !== moment.id);
    await saveDraft({ attempts: [...outdatedAttempts, moment] });
    await createMoment(http, moment);
    await Promise.all(outdatedAttempts.map(({ id }) => deleteMoment(http, id).catch(ignoreNotFound)));
  }

  function finishPosting(): void {
    updateDraft(EMPTY_DRAFT);
    store.setState({ status: 'editing' });
    trimCachedPages(queryClient, MOMENT_LISTS_QUERY_KEY, 1);
    scope.runInBackground(queryClient.invalidateQueries({ queryKey: MOMENT_LISTS_QUERY_KEY }));
  }

  async function postDraft(): Promise<boolean> {
    const { draft, status } = store.getState();
    if (status !== 'editing') {
      return false;
    }
    attemptController = new AbortController();
    const { signal } = attemptController;
    store.setState({ status: 'uploading', error: null });

    try {
      // A photo that an earlier attempt uploaded may have left the phone's cache since. The server checks every id.
      await Promise.all(draft.photos.map((photo) => transfers.uploadAttachment(photo).catch(ignoreNotFound)));
      if (signal.aborted) {
        return false;
      }
      store.setState({ status: 'submitting' });
      await submitDraft(draft);
      finishPosting();
      return true;
    } catch (error) {
      if (!signal.aborted) {
        store.setState({ status: 'editing', error });
      }
      return false;
    }
  }

  /** Completes an attempt that the server stored, but whose response was lost. */
  async function confirmLastAttempt(): Promise<void> {
    const { draft } = store.getState();
    const attempt = findCurrentAttempt(draft);
    const storedMoment = attempt && (await fetchMoment(http, attempt.id).catch(ignoreNotFound));
    if (storedMoment && store.getState().draft === draft) {
      await postDraft();
    }
  }

  connection.onConnect(() => scope.runInBackground(confirmLastAttempt()));

  return {
    store,
    updateDraft,
    removePhoto,
    postDraft,
    async addPhotos(files) {
      for (const file of files) {
        const photo = await transfers.importFile(file, 'photo');
        await saveDraft({ photos: [...store.getState().draft.photos, photo] });
      }
    },
    discardDraft() {
      store.getState().draft.photos.forEach(({ id }) => removePhoto(id));
      updateDraft(EMPTY_DRAFT);
    },
    cancelPosting() {
      if (store.getState().status === 'uploading') {
        attemptController.abort();
        store.setState({ status: 'editing' });
      }
    },
  };
}
