import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from '@/components/ui/OptionRow';
import { LANGUAGE_TAGS, NATIVE_LANGUAGE_NAMES, type LanguageTag } from '@/utils/languages';

interface LanguageOptionsProps {
  selectedTag: LanguageTag;
  onSelect: (tag: LanguageTag) => void;
}

/** The initially selected language comes first, and the order stays while the selection changes. */
export function LanguageOptions({ selectedTag, onSelect }: LanguageOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [orderedTags] = useState(() => [selectedTag, ...LANGUAGE_TAGS.filter((tag) => tag !== selectedTag)]);
  return (
    <View role="radiogroup">
      {orderedTags.map((tag) => (
        <OptionRow
          type="radio"
          key={tag}
          title={NATIVE_LANGUAGE_NAMES[tag]}
          subtitle={t(`languages.${tag}`)}
          isSelected={tag === selectedTag}
          onPress={() => onSelect(tag)}
        />
      ))}
    </View>
  );
}
