import { getAttachmentPath, isWithinLength, MOMENT_TEXT_MAX_LENGTH } from '@tern/protocol';
import { sumBy } from 'es-toolkit';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { useCategories } from '@/hooks/contacts/useCategories';
import type { MomentComposer, MomentComposerState } from '@/services/moments/loadMomentComposer';

export interface MomentDraftForm extends MomentComposer, MomentComposerState {
  isEmpty: boolean;
  isTextTooLong: boolean;
  isCategoryMissing: boolean;
  canPost: boolean;
}

export function useMomentDraft(): MomentDraftForm {
  const { momentComposer } = useSession();
  const state = useStore(momentComposer.store);
  const { data: categories } = useCategories();
  const { text, photos, visibility } = state.draft;
  // A category can be deleted while it is selected in the draft.
  const categoryIds = state.draft.categoryIds.filter(
    (id) => categories?.some((category) => category.id === id) ?? true,
  );
  const isEmpty = text.trim() === '' && photos.length === 0;
  const isTextTooLong = !isWithinLength(text.trim(), MOMENT_TEXT_MAX_LENGTH);
  const isCategoryMissing = visibility === 'categories' && categoryIds.length === 0;

  return {
    ...momentComposer,
    ...state,
    isEmpty,
    isTextTooLong,
    isCategoryMissing,
    canPost: !isEmpty && !isTextTooLong && !isCategoryMissing,
    postDraft() {
      momentComposer.updateDraft({ categoryIds: visibility === 'categories' ? categoryIds : [] });
      return momentComposer.postDraft();
    },
  };
}

export interface PostingProgress extends Pick<MomentComposerState, 'status' | 'error'> {
  /** The uploaded part of the draft's photos, from 0 to 1. */
  progress: number;
  cancelPosting: () => void;
}

export function usePostingProgress(): PostingProgress {
  const { momentComposer, transfers } = useSession();
  const { draft, status, error } = useStore(momentComposer.store);
  const totalBytes = sumBy(draft.photos, (photo) => photo.sizeBytes);
  // A completed upload has no transfer any more.
  const uploadedBytes = useStore(transfers.store, (state) =>
    sumBy(draft.photos, ({ id, sizeBytes }) => state.transfers[getAttachmentPath(id)]?.transferredBytes ?? sizeBytes),
  );
  return {
    status,
    error,
    progress: totalBytes === 0 ? 1 : uploadedBytes / totalBytes,
    cancelPosting: momentComposer.cancelPosting,
  };
}
