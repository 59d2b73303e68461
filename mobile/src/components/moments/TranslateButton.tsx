import { hasLetters, type Moment } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnUserId } from '@/hooks/account/useAccount';
import type { MomentTranslation } from '@/hooks/moments/useMomentTranslation';
import type { ColorName } from '@/theme/theme';

import { InlineAction } from './InlineAction';

interface TranslateButtonProps {
  /** A post or a comment. */
  source: Pick<Moment, 'author' | 'text'>;
  state: MomentTranslation;
  color?: ColorName;
}

/** Renders nothing for one's own text, or for one without words. */
export function TranslateButton({
  source,
  color,
  state: { translation, isPending, toggleTranslation },
}: TranslateButtonProps): ReactNode {
  const { t } = useTranslation();
  const ownUserId = useOwnUserId();
  if (!toggleTranslation || source.author.id === ownUserId || !hasLetters(source.text)) {
    return null;
  }
  const label = t(translation ? 'moments.hideTranslation' : 'moments.translate');
  return (
    <InlineAction label={isPending ? t('moments.translating') : label} color={color} onPress={toggleTranslation} />
  );
}
