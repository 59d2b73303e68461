import type { MessageKind, Translation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TranslatedText } from '@/components/translation/TranslatedText';
import { TranslationLabel } from '@/components/translation/TranslationLabel';

import { RichText } from './RichText';

interface MessageTranslationProps {
  kind: MessageKind;
  /** Undefined while it is being requested. */
  translation: Translation | undefined;
  trailing?: ReactNode;
}

export function MessageTranslation({ kind, translation, trailing }: MessageTranslationProps): ReactNode {
  const { t } = useTranslation();
  if (!translation?.text) {
    return <TranslationLabel label={t('translation.translating')} trailing={trailing} />;
  }
  return (
    <TranslatedText translation={translation} trailing={trailing}>
      <RichText message={{ kind, body: translation.text }} />
    </TranslatedText>
  );
}
