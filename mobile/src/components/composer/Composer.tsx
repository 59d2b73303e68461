import { MESSAGE_MAX_LENGTH, type Conversation } from '@tern/protocol';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MentionPicker } from '@/components/groups/MentionPicker';
import { PhotoButton } from '@/components/photos/ComposerPhotoControls';
import { BarBackground } from '@/components/ui/BarBackground';
import { BottomBar } from '@/components/ui/BottomBar';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { RecordButton } from '@/components/voice/RecordButton';
import { useConversationView } from '@/hooks/conversation/conversationView';
import { useComposer } from '@/hooks/conversation/useComposer';
import { useComposerPanel, useOpenPanelHeight } from '@/hooks/conversation/useComposerPanel';

import { AttachmentPanel } from './AttachmentPanel';
import { ComposerBanner } from './ComposerBanner';
import { ComposerField } from './ComposerField';
import { EmojiPanel } from './EmojiPanel';
import { FormattingBar } from './FormattingBar';

export function Composer({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  const composer = useComposer(conversation.id);
  const { panel, openPanel, closePanel, handleInputFocus } = useComposerPanel(inputRef);
  const panelHeight = useOpenPanelHeight();
  const isEditing = useConversationView((view) => view.editedMessage !== null);
  const hasText = composer.text !== '';
  const hasSendButton = hasText || isEditing;

  return (
    <>
      {/* One view applies both offsets, because a phone delivers no touches to a view moved outside its parent. */}
      <KeyboardStickyView offset={{ closed: Math.min(0, insets.bottom - panelHeight), opened: insets.bottom }}>
        <BottomBar>
          {conversation.group && <MentionPicker conversationId={conversation.id} composer={composer} />}
          <ComposerBanner conversationId={conversation.id} onCancelEdit={composer.endEditing} />
          <View className="px-4">
            <InlineError
              text={composer.isTooLong ? t('conversation.tooLong', { max: MESSAGE_MAX_LENGTH }) : undefined}
            />
          </View>
          {hasText && <FormattingBar composer={composer} />}
          <View pointerEvents="box-none" className="flex-row items-end px-1 py-1.5">
            <IconButton
              icon={panel === 'attachments' ? 'add-circle' : 'add-circle-outline'}
              color={panel === 'attachments' ? 'link' : 'icon'}
              size={26}
              label={t('messages.composer.attach')}
              isDisabled={isEditing}
              onPress={() => (panel === 'attachments' ? closePanel() : openPanel('attachments'))}
            />
            <ComposerField ref={inputRef} composer={composer} onFocus={handleInputFocus}>
              <IconButton
                icon={panel === 'emoji' ? 'keyboard' : 'mood'}
                label={t(panel === 'emoji' ? 'messages.composer.keyboard' : 'messages.composer.emoji')}
                onPress={() => (panel === 'emoji' ? inputRef.current?.focus() : openPanel('emoji'))}
              />
            </ComposerField>
            {hasSendButton && (
              <IconButton
                icon={isEditing ? 'check' : 'send'}
                variant="filled"
                label={t(isEditing ? 'messages.composer.saveEdit' : 'conversation.send')}
                isDisabled={!composer.canSend}
                onPress={composer.submitText}
              />
            )}
            {!hasSendButton && <PhotoButton conversationId={conversation.id} />}
            {!hasSendButton && <RecordButton conversationId={conversation.id} />}
          </View>
        </BottomBar>
      </KeyboardStickyView>
      {panel && (
        <View
          className="absolute inset-x-0 bottom-0 pt-px"
          style={{ height: panelHeight, paddingBottom: insets.bottom }}
        >
          <BarBackground className="border-t bg-surface" />
          {panel === 'emoji' ? (
            <EmojiPanel transformInput={composer.transformInput} />
          ) : (
            <AttachmentPanel conversation={conversation} closePanel={closePanel} />
          )}
        </View>
      )}
      <UnsavedChangesGuard hasChanges={composer.hasUnsavedEdit} />
    </>
  );
}
