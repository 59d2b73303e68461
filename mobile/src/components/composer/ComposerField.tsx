import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput as NativeTextInput } from 'react-native';

import { TextInput } from '@/components/ui/TextInput';
import { useConversationView } from '@/hooks/conversation/conversationView';
import type { ComposerState } from '@/hooks/conversation/useComposer';

interface ComposerFieldProps extends PropsWithChildren {
  ref: Ref<NativeTextInput>;
  composer: ComposerState;
  onFocus: () => void;
}

/** The rounded text field. `children` sit inside it, at the end. */
export function ComposerField({ ref, composer, onFocus, children }: ComposerFieldProps): ReactNode {
  const { t } = useTranslation();
  // A selection that stays controlled during typing fights the keyboard's composing text on Android.
  const isSelectionControlled = useConversationView((view) => view.isSelectionControlled);
  return (
    <View className="me-1.5 ms-0.5 flex-1 flex-row items-end">
      <View className="absolute inset-x-0 inset-y-0.5 rounded-[20px] bg-input-background" />
      <TextInput
        ref={ref}
        label={t('conversation.message')}
        multiline
        value={composer.text}
        selection={isSelectionControlled ? composer.selection : undefined}
        onChangeText={composer.changeText}
        onSelectionChange={({ nativeEvent }) => composer.changeSelection(nativeEvent.selection)}
        onFocus={onFocus}
        className="relative my-0.5 max-h-32 min-h-10 min-w-0 flex-1 py-[9px] pe-0 ps-3.5 text-[16px] leading-[22px]"
      />
      {children}
    </View>
  );
}
