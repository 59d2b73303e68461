import { BOLD_MARKER, ITALIC_MARKER } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { ComposerState } from '@/hooks/conversation/useComposer';
import { isStyleActive, toggleStyle } from '@/utils/composerFormatting';
import { replaceRange, type TextRange } from '@/utils/composerInput';

import { LinkDialog } from './LinkDialog';

const STYLES = [
  { name: 'bold', marker: BOLD_MARKER },
  { name: 'italic', marker: ITALIC_MARKER },
] as const;

interface FormatButtonProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

function FormatButton({ icon, label, isActive, onPress }: FormatButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      className="size-11 items-center justify-center active:opacity-60"
    >
      <View
        className={`h-8 w-10 items-center justify-center rounded-lg ${isActive ? 'bg-primary-soft' : 'bg-header-background'}`}
      >
        <Icon name={icon} size={22} color={isActive ? 'link' : 'icon'} />
      </View>
    </Pressable>
  );
}

export function FormattingBar({ composer }: { composer: ComposerState }): ReactNode {
  const { t } = useTranslation();
  const [linkRange, setLinkRange] = useState<TextRange>();
  return (
    <View className="-mb-2 flex-row ps-12">
      {STYLES.map(({ name, marker }) => (
        <FormatButton
          key={name}
          icon={`format-${name}`}
          label={t(`messages.composer.${name}`)}
          isActive={isStyleActive(composer, marker)}
          onPress={() => composer.transformInput((input) => toggleStyle(input, marker))}
        />
      ))}
      <FormatButton icon="link" label={t('messages.composer.link')} onPress={() => setLinkRange(composer.selection)} />
      {linkRange && (
        <LinkDialog
          selectedText={composer.text.slice(linkRange.start, linkRange.end)}
          onAdd={(markup) => composer.transformInput((input) => replaceRange(input, linkRange, markup))}
          onClose={() => setLinkRange(undefined)}
        />
      )}
    </View>
  );
}
