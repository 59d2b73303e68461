import { useMutation } from '@tanstack/react-query';
import { ALBUM_MAX_PHOTO_COUNT, assertUploadSize, isVideo, isWithinLength, MESSAGE_MAX_LENGTH } from '@tern/protocol';
import { without } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/adapters/Files';
import { useSession } from '@/context/SessionContext';
import { useErrorText } from '@/hooks/app/useErrorText';
import { useTakeReply } from '@/hooks/conversation/useReply';

import { usePhotoPicker, type PhotoPickerControl } from './usePhotoPicker';

interface PhotoPreview {
  /** Empty once every file has been sent or removed. */
  files: LocalFile[];
  index: number;
  setIndex: (index: number) => void;
  caption: string;
  setCaption: (caption: string) => void;
  errorText: string | undefined;
  /** Adds further photos. */
  picker: PhotoPickerControl;
  removeCurrentFile: () => void;
  /** The files must not change meanwhile. */
  isSending: boolean;
  canSend: boolean;
  sendFiles: () => void;
}

function getKind(file: LocalFile): 'photo' | 'file' {
  return isVideo(file) ? 'file' : 'photo';
}

export function usePhotoPreview(conversationId: string, initialFiles: LocalFile[]): PhotoPreview {
  const { t } = useTranslation();
  const { adapters, outbox } = useSession();
  const takeReply = useTakeReply(conversationId);
  const [files, setFiles] = useState(initialFiles);
  const [selectedIndex, setIndex] = useState(0);
  const [caption, setCaption] = useState('');
  const index = Math.max(0, Math.min(selectedIndex, files.length - 1));
  const isCaptionTooLong = !isWithinLength(caption.trim(), MESSAGE_MAX_LENGTH);

  const picker = usePhotoPicker({
    maxCount: ALBUM_MAX_PHOTO_COUNT - files.length,
    includesVideos: true,
    onPick(addedFiles) {
      setIndex(files.length);
      setFiles((currentFiles) => [...currentFiles, ...addedFiles]);
    },
  });

  const send = useMutation({
    async mutationFn() {
      files.forEach((file) => assertUploadSize({ kind: getKind(file), sizeBytes: file.sizeBytes }));
      const albumId = adapters.crypto.createUuid();
      const sentFiles: LocalFile[] = [];
      try {
        for (const file of files) {
          const body = file === files.at(-1) ? caption : undefined;
          await outbox.sendAttachment(conversationId, {
            kind: getKind(file),
            file,
            body,
            details: { albumId, ...takeReply() },
          });
          sentFiles.push(file);
        }
      } finally {
        // After a failure, only the unsent files remain for another attempt.
        setFiles(without(files, ...sentFiles));
      }
    },
  });
  const sendErrorText = useErrorText(send.error);

  return {
    files,
    index,
    setIndex,
    caption,
    setCaption,
    errorText: isCaptionTooLong ? t('conversation.tooLong', { max: MESSAGE_MAX_LENGTH }) : sendErrorText,
    picker,
    removeCurrentFile() {
      send.reset();
      setFiles(files.filter((_file, fileIndex) => fileIndex !== index));
    },
    isSending: send.isPending,
    canSend: !isCaptionTooLong && !send.isPending && !picker.isPicking,
    sendFiles: () => send.mutate(),
  };
}
