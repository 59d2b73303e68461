import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import type { ColorName } from '@/theme/theme';

/** The props of a child of `AttachmentPanel`. `closePanel` unmounts it, together with any dialog that it shows. */
export interface AttachmentTileProps {
  conversation: Conversation;
  closePanel: () => void;
}

interface PanelTileProps {
  icon: IconName;
  color: ColorName;
  label: string;
  onPress: () => void;
}

export function PanelTile({ icon, color, label, onPress }: PanelTileProps): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} className="w-1/3 items-center gap-2 px-1 py-2.5 active:opacity-60">
      <IconTile icon={icon} color={color} size={56} isRound />
      <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} variant="subtitle" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
