import { formatLink } from '@tern/protocol';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useDialogKeyboard } from '@/hooks/app/useDialogKeyboard';
import { parseLinkAddress } from '@/utils/composerFormatting';

interface LinkDialogProps {
  selectedText: string;
  onAdd: (markup: string) => void;
  onClose: () => void;
}

export function LinkDialog({ selectedText, onAdd, onClose }: LinkDialogProps): ReactNode {
  const { t } = useTranslation();
  const addressRef = useRef<TextInput>(null);
  const [label, setLabel] = useState(selectedText);
  const [address, setAddress] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const url = parseLinkAddress(address);
  useDialogKeyboard();

  function submitLink(): void {
    setIsSubmitted(true);
    if (url) {
      onClose();
      onAdd(formatLink(label.trim() === '' ? address.trim() : label, url));
    }
  }

  return (
    <Dialog
      title={t('messages.link.addTitle')}
      confirmButton={{ label: t('messages.link.add'), onPress: submitLink }}
      hasUnsavedInput={label !== selectedText || address !== ''}
      onClose={onClose}
    >
      <TextField
        label={t('messages.link.label')}
        icon="title"
        value={label}
        onChangeText={setLabel}
        autoFocus={selectedText === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => addressRef.current?.focus()}
      />
      <TextField
        ref={addressRef}
        label={t('messages.link.address')}
        icon="link"
        value={address}
        onChangeText={setAddress}
        error={isSubmitted && !url ? t('messages.link.invalid') : undefined}
        autoFocus={selectedText !== ''}
        inputMode="url"
        autoComplete="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitLink}
      />
    </Dialog>
  );
}
