import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Localization } from '@/adapters/Localization';
import { useAdapters } from '@/context/AppContext';

import { getAppLanguage, getLanguageDirection, type AppLanguage } from './appLanguages';
import { createI18n } from './createI18n';
import { LanguageContext, type LanguageState } from './LanguageContext';

function readLanguageState(localization: Localization): LanguageState {
  return { language: getAppLanguage(localization), languageOverride: localization.getLanguageOverride() };
}

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { localization } = useAdapters();
  const [{ language, languageOverride }, setState] = useState(() => readLanguageState(localization));
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => localization.subscribe(() => setState(readLanguageState(localization))), [localization]);
  useEffect(() => {
    localization.applyLanguage({ languageTag: language, direction: getLanguageDirection(language) });
  }, [language, localization]);

  const contextValue = useMemo(
    () => ({
      language,
      languageOverride,
      setLanguageOverride(newOverride: AppLanguage | null): void {
        localization.setLanguageOverride(newOverride);
        setState(readLanguageState(localization));
      },
    }),
    [language, languageOverride, localization],
  );

  return (
    <LanguageContext value={contextValue}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
