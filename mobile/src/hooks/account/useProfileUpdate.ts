import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Account, ProfileUpdate } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { usePhotoPicker, type PhotoPickerControl } from '@/hooks/photos/usePhotoPicker';
import { updateProfile } from '@/services/api/account';
import { ACCOUNT_QUERY_KEY } from '@/services/queries/queryKeys';

const PICTURE_OPTIONS = {
  avatar: { field: 'avatarId', isSquare: true, maxEdge: 800 },
  cover: { field: 'coverId', isSquare: false, maxEdge: 1600 },
} as const;

export type ProfilePictureKind = keyof typeof PICTURE_OPTIONS;

export function useProfileUpdate(): UseMutationResult<Account, Error, ProfileUpdate> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: (update: ProfileUpdate) => updateProfile(http, update),
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
  });
}

interface ProfilePicture {
  picker: PhotoPickerControl;
  removePicture: () => void;
  isSaving: boolean;
}

export function useProfilePicture(kind: ProfilePictureKind): ProfilePicture {
  const { field, ...pickerOptions } = PICTURE_OPTIONS[kind];
  const { transfers } = useSession();
  const showError = useShowError();
  const update = useProfileUpdate();
  const picker = usePhotoPicker({
    ...pickerOptions,
    maxCount: 1,
    async onPick([file]) {
      const attachment = await transfers.uploadFile(file, 'photo');
      await update.mutateAsync({ [field]: attachment.id });
    },
  });
  return {
    picker,
    removePicture: () => update.mutate({ [field]: null }, { onError: showError }),
    isSaving: picker.isPicking || update.isPending,
  };
}
