import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { ComposerState } from '@/hooks/conversation/useComposer';
import { deleteBackward, replaceRange } from '@/utils/composerInput';

import { EmojiPicker } from './EmojiPicker';

export function EmojiPanel({ transformInput }: Pick<ComposerState, 'transformInput'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmojiPicker
        background="surface"
        onSelect={(emoji) => transformInput((input) => replaceRange(input, input.selection, emoji))}
      />
      <View className="absolute -top-1 end-1.5">
        <IconButton
          icon="backspace"
          size={20}
          label={t('messages.composer.backspace')}
          onPress={() => transformInput(deleteBackward)}
        />
      </View>
    </>
  );
}
