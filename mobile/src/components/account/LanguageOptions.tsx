import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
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
        <ListRow
          key={tag}
          role="radio"
          aria-checked={tag === selectedTag}
          title={NATIVE_LANGUAGE_NAMES[tag]}
          subtitle={t(`languages.${tag}`)}
          trailing={
            tag === selectedTag ? (
              <Icon name="radio-button-checked" color="link" />
            ) : (
              <Icon name="radio-button-unchecked" />
            )
          }
          onPress={() => onSelect(tag)}
        />
      ))}
    </View>
  );
}
