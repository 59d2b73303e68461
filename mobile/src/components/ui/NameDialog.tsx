import { countGraphemes, isWithinLength, normalizeName } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogKeyboard } from '@/hooks/app/useDialogKeyboard';
import { useErrorText } from '@/hooks/app/useErrorText';

import { Dialog } from './Dialog';
import { Text } from './Text';
import { TextField } from './TextField';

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
  const { title, initialName = '', maxLength, mutation, onClose } = props;
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const requestError = useErrorText(mutation.error);
  useDialogKeyboard();
  const name = normalizeName(text);
  const nameError = isWithinLength(name, maxLength)
    ? props.validateName?.(name)
    : t('common.nameTooLong', { max: maxLength });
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

  function cancelEditing(): void {
    mutation.reset();
    onClose();
  }

  return (
    <Dialog
      title={title}
      confirmButton={{
        label: props.confirmLabel ?? t('common.save'),
        isDisabled: !canSubmit,
        isBusy: mutation.isPending,
        onPress: submitName,
      }}
      hasUnsavedInput={text !== initialName}
      onClose={cancelEditing}
    >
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
    </Dialog>
  );
}
