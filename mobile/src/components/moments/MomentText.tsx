import type { Moment } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RichText } from '@/components/conversation/RichText';
import { TranslatedText } from '@/components/translation/TranslatedText';
import { useMomentTranslation } from '@/hooks/moments/useMomentTranslation';
import { foldText } from '@/utils/foldText';

import { InlineAction } from './InlineAction';
import { TranslateButton } from './TranslateButton';

/** Holds state, so a recycled row keys it by the post's id. */
export function MomentText({ moment, isFoldable }: { moment: Moment; isFoldable: boolean }): ReactNode {
  const { t } = useTranslation();
  const translationState = useMomentTranslation(moment.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const foldedText = isFoldable ? foldText(moment.text) : null;
  return (
    <>
      <RichText message={{ kind: 'text', body: isExpanded ? moment.text : (foldedText ?? moment.text) }} selectable />
      {translationState.translation && <TranslatedText translation={translationState.translation} />}
      <View className="flex-row gap-4">
        {foldedText !== null && (
          <InlineAction
            label={t(isExpanded ? 'moments.showLess' : 'moments.showMore')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        <TranslateButton source={moment} state={translationState} />
      </View>
    </>
  );
}
