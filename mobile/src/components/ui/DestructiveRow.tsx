import { useState, type ReactNode } from 'react';

import { CardRow } from './CardRow';
import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';

interface DestructiveRowProps {
  icon: IconName;
  label: string;
  dialog: { title: string; description: string; confirmLabel: string };
  onConfirm: () => void;
}

/** A card row whose action needs confirming. */
export function DestructiveRow({ icon, label, dialog, onConfirm }: DestructiveRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <CardRow icon={icon} label={label} isDestructive onPress={() => setIsConfirming(true)} />
      {isConfirming && <ConfirmDialog {...dialog} onConfirm={onConfirm} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
