import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { ThemeContext, THEMES } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
