import type { Translation } from '@tern/protocol';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { LANGUAGE_TAGS } from '@/utils/languages';
import { getTextDirection } from '@/utils/text';

import { TranslationLabel } from './TranslationLabel';

interface TranslatedTextProps extends PropsWithChildren {
  translation: Translation;
  /** Shown at the end of the language label's line. */
  trailing?: ReactNode;
}

/** A translation under its original, with a language label. `children` replace the plain rendering of its text. */
export function TranslatedText({ translation, trailing, children }: TranslatedTextProps): ReactNode {
  const { t } = useTranslation();
  const { text, sourceLanguage } = translation;
  if (text === null) {
    return null;
  }
  const languageTag = LANGUAGE_TAGS.find((tag) => tag === sourceLanguage);
  const label = languageTag
    ? t('translation.translatedFrom', { language: t(`languages.${languageTag}`) })
    : t('translation.translated');
  return (
    <View testID="translation" className="mt-1.5 border-t border-icon/20 pt-1.5">
      {children ?? <Text writingDirection={getTextDirection(text)}>{text}</Text>}
      <TranslationLabel label={label} trailing={trailing} />
    </View>
  );
}
