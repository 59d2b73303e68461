import type { ReactNode } from 'react';

import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  /** Names the consequence. */
  description: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      role="alertdialog"
      title={title}
      confirmButton={{
        label: confirmLabel,
        variant: isDestructive ? 'destructive' : 'primary',
        onPress: handleConfirm,
      }}
      onClose={onClose}
    >
      <Text variant="callout" color="text-secondary" className="-mt-1 mb-1">
        {description}
      </Text>
    </Dialog>
  );
}
