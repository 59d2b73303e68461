import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { CallLayer } from '@/components/calls/CallLayer';
import { useAppServices } from '@/context/AppContext';
import { SessionContext } from '@/context/SessionContext';
import { useLayoutDirection } from '@/i18n/LanguageContext';
import { RestoreFailedScreen } from '@/screens/auth/RestoreFailedScreen';
import { useTheme } from '@/theme/theme';

import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const direction = useLayoutDirection();
  const { adapters, sessionManager, signedOutQueryClient } = useAppServices();
  const state = useStore(sessionManager.store);

  useEffect(() => {
    if (state.status !== 'restoring') {
      adapters.hideSplashScreen();
    }
  }, [adapters, state.status]);

  if (state.status === 'restoring') {
    return null;
  }
  if (state.status === 'restoreFailed') {
    return <RestoreFailedScreen />;
  }

  const session = state.status === 'signedIn' ? state.session : null;
  const screens = (
    <BottomSheetModalProvider>
      {state.status === 'signedIn' ? <SignedInStack isNewAccount={state.isNewAccount} /> : <SignedOutStack />}
    </BottomSheetModalProvider>
  );
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    // The key discards every screen and sheet of the previous session.
    <SessionContext key={session?.credentials.deviceId} value={session}>
      <QueryClientProvider client={session?.queryClient ?? signedOutQueryClient}>
        <NavigationContainer theme={navigationTheme} direction={direction} documentTitle={{ enabled: false }}>
          {session ? <CallLayer>{screens}</CallLayer> : screens}
        </NavigationContainer>
      </QueryClientProvider>
    </SessionContext>
  );
}
