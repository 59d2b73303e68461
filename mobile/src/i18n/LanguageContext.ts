import { noop } from 'es-toolkit';
import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

import type { Direction } from '@/adapters/Localization';

import { getLanguageDirection, type AppLanguage } from './appLanguages';

export interface LanguageState {
  language: AppLanguage;
  /** Null while the app follows the phone's language. */
  languageOverride: string | null;
}

interface LanguageContextValue extends LanguageState {
  setLanguageOverride: (language: AppLanguage | null) => void;
}

export const LanguageContext = createContext<LanguageContextValue>({
  language: 'en',
  languageOverride: null,
  setLanguageOverride: noop,
});

export function useAppLanguage(): LanguageContextValue {
  return use(LanguageContext);
}

export function useLayoutDirection(): Direction {
  return getLanguageDirection(useAppLanguage().language);
}

/** React Native mirrors the alignment of a Text, but not of a TextInput. */
export function useInputAlignment(): TextStyle | undefined {
  return useLayoutDirection() === 'rtl' ? { textAlign: 'right' } : undefined;
}
