import { vars } from 'nativewind';
import { createContext, use } from 'react';

import colors from './colors.json';

/** The value of the `max-w-content` class. */
export const MAX_CONTENT_WIDTH = 720;

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof colors.light | keyof typeof colors.fixed;

export interface Theme {
  scheme: ColorScheme;
  /** For props that take a colour value. Everything else uses the class of the same name. */
  colors: Record<ColorName, string>;
  /** A style that defines the CSS variables behind the colour classes. */
  variables: ReturnType<typeof vars>;
}

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createTheme(scheme: ColorScheme): Theme {
  const variableEntries = Object.entries(colors[scheme]).map(
    ([name, value]) => [`--${name}`, toRgbChannels(value)] as const,
  );
  return {
    scheme,
    colors: { ...colors[scheme], ...colors.fixed },
    variables: vars(Object.fromEntries(variableEntries)),
  };
}

export const THEMES: Record<ColorScheme, Theme> = { light: createTheme('light'), dark: createTheme('dark') };

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
