import { MESSAGE_MAX_LENGTH } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { useComposer } from '@/hooks/conversation/useComposer';
import { useTheme } from '@/theme/theme';

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { text, changeText, isTooLong, canSend, sendText } = useComposer(conversationId);

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="border-t border-border bg-header-background pe-1.5 ps-3"
        style={{ paddingBottom: insets.bottom }}
      >
        <InlineError text={isTooLong ? t('conversation.tooLong', { max: MESSAGE_MAX_LENGTH }) : undefined} />
        <View className="flex-row items-end gap-1.5 py-1.5">
          <TextInput
            aria-label={t('conversation.message')}
            placeholder={t('conversation.message')}
            placeholderTextColor={colors['text-secondary']}
            keyboardAppearance={scheme}
            multiline
            value={text}
            onChangeText={changeText}
            className="my-0.5 max-h-32 min-h-10 flex-1 rounded-[20px] bg-input-background px-3.5 py-[9px] text-[16px] leading-[22px] text-text-primary"
          />
          <IconButton
            icon="send"
            variant="filled"
            label={t('conversation.send')}
            isDisabled={!canSend}
            onPress={sendText}
          />
        </View>
      </View>
    </KeyboardStickyView>
  );
}
