import { countGraphemes, MOMENT_TEXT_MAX_LENGTH } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import type { MomentDraftForm } from '@/hooks/moments/useMomentDraft';

/** The counter appears only near the limit. */
const COUNTER_MIN_LENGTH = 0.9 * MOMENT_TEXT_MAX_LENGTH;

export function DraftTextField({
  form: { draft, status, isTextTooLong, updateDraft },
}: {
  form: MomentDraftForm;
}): ReactNode {
  const { t } = useTranslation();
  const length = countGraphemes(draft.text.trim());
  const max = MOMENT_TEXT_MAX_LENGTH;
  return (
    <View className="px-4">
      <TextInput
        label={t('moments.compose.placeholder')}
        multiline
        readOnly={status !== 'editing'}
        textAlignVertical="top"
        value={draft.text}
        onChangeText={(text) => updateDraft({ text })}
        className="mt-4 max-h-60 min-h-[72px] p-0 text-[17px] leading-[24px] text-text-primary"
      />
      {length >= COUNTER_MIN_LENGTH && (
        <Text variant="caption" color={isTextTooLong ? 'danger' : 'text-secondary'} className="mt-1 self-end">
          {t('moments.compose.length', { length, max })}
        </Text>
      )}
      <InlineError text={isTextTooLong ? t('moments.compose.tooLong', { max }) : undefined} />
    </View>
  );
}
