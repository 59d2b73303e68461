import { useMutation } from '@tanstack/react-query';
import { isVideo } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { usePhotoPicker, type PhotoPickerControl } from '@/hooks/photos/usePhotoPicker';

const MAX_PHOTO_COUNT = 30;

interface SendToDevice {
  pickDocuments: () => void;
  photoPicker: PhotoPickerControl;
  isPicking: boolean;
}

/** Each picked file becomes a transfer of its own, so a refused one does not stop the others. */
export function useSendToDevice(deviceId: string): SendToDevice {
  const { adapters, deviceTransfers } = useSession();
  const showError = useShowError();

  const documentPicker = useMutation({
    async mutationFn() {
      for (const file of await adapters.files.pickDocuments()) {
        await deviceTransfers.sendFile(deviceId, file, 'file').catch(showError);
      }
    },
    onError: showError,
  });
  const photoPicker = usePhotoPicker({
    maxCount: MAX_PHOTO_COUNT,
    includesVideos: true,
    async onPick(files) {
      for (const file of files) {
        await deviceTransfers.sendFile(deviceId, file, isVideo(file) ? 'file' : 'photo').catch(showError);
      }
    },
  });

  return {
    pickDocuments: () => documentPicker.mutate(),
    photoPicker,
    isPicking: documentPicker.isPending || photoPicker.isPicking,
  };
}
