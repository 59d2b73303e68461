import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { useAppearance } from '@/hooks/account/useAppearance';

import { ThemeContext, THEMES } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { mode } = useAppearance();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[mode === 'system' ? systemScheme : mode];
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
