import { formatLink } from '@tern/protocol';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { parseLinkAddress } from '@/utils/composerFormatting';

interface LinkDialogProps {
  selectedText: string;
  onAdd: (markup: string) => void;
  onClose: () => void;
}

export function LinkDialog({ selectedText, onAdd, onClose }: LinkDialogProps): ReactNode {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const addressRef = useRef<TextInput>(null);
  const [label, setLabel] = useState(selectedText);
  const [address, setAddress] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const url = parseLinkAddress(address);

  function submitLink(): void {
    setIsSubmitted(true);
    if (url) {
      onClose();
      onAdd(formatLink(label.trim() === '' ? address.trim() : label, url));
    }
  }

  return (
    <Overlay className="items-center justify-center p-6" onClose={onClose}>
      <View className="w-full max-w-[340px] gap-3 rounded-3xl bg-card p-5" style={{ marginBottom: keyboardHeight }}>
        <Text role="heading" variant="title" weight="bold">
          {t('messages.link.addTitle')}
        </Text>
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
        <View className="mt-1 flex-row flex-wrap gap-2.5">
          <Button label={t('common.cancel')} variant="neutral" onPress={onClose} className="grow" />
          <Button label={t('messages.link.add')} onPress={submitLink} className="grow" />
        </View>
      </View>
    </Overlay>
  );
}
