import { countGraphemes, isWithinLength, normalizeName } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useErrorText } from '@/hooks/app/useErrorText';

export interface NameDialogProps {
  title: string;
  label: string;
  hint?: string;
  confirmLabel?: string;
  initialName?: string;
  maxLength: number;
  isOptional?: boolean;
  /** Returns the text that says why `name` cannot be used, if it cannot. */
  validateName?: (name: string) => string | undefined;
  /** The request that `onSubmit` starts. */
  mutation: { isPending: boolean; error: Error | null; reset: () => void };
  /** Receives the normalised name. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}

/** Asks for one short line of text. */
export function NameDialog(props: NameDialogProps): ReactNode {
  const { title, maxLength, mutation, onClose } = props;
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [text, setText] = useState(props.initialName ?? '');
  const requestError = useErrorText(mutation.error);
  const name = normalizeName(text);
  const nameError = isWithinLength(name, maxLength)
    ? props.validateName?.(name)
    : t('contacts.nameTooLong', { max: maxLength });
  const canSubmit = !nameError && (props.isOptional || name !== '');

  function changeText(changedText: string): void {
    setText(changedText);
    if (mutation.error) {
      mutation.reset();
    }
  }

  function submitName(): void {
    if (canSubmit && !mutation.isPending) {
      props.onSubmit(name);
    }
  }

  return (
    <Overlay className="items-center justify-center p-6" onClose={onClose}>
      <View className="w-full max-w-[340px] gap-4 rounded-3xl bg-card p-5" style={{ marginBottom: keyboardHeight }}>
        <Text role="heading" variant="title" weight="bold">
          {title}
        </Text>
        <TextField
          label={props.label}
          hint={props.hint}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitName}
          error={nameError ?? requestError}
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
          submitBehavior="submit"
          trailing={
            <Text variant="caption" color="text-secondary" className="pe-2.5">
              {maxLength - countGraphemes(name)}
            </Text>
          }
        />
        <View className="flex-row flex-wrap gap-2.5">
          <Button label={t('common.cancel')} variant="neutral" onPress={onClose} className="grow" />
          <Button
            label={props.confirmLabel ?? t('contacts.save')}
            isDisabled={!canSubmit}
            isBusy={mutation.isPending}
            onPress={submitName}
            className="grow"
          />
        </View>
      </View>
    </Overlay>
  );
}
