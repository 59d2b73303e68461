import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { Toast } from '@/components/ui/Toast';
import { AppContext } from '@/context/AppContext';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createAppServices } from '@/services/createAppServices';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface AppProps {
  apiUrl: string;
  adapters: DeviceAdapters;
}

export function App({ apiUrl, adapters }: AppProps): ReactNode {
  const [appServices] = useState(() => createAppServices(adapters, apiUrl));

  useEffect(() => {
    void appServices.sessionManager.restoreSession();
    return () => void appServices.sessionManager.closeSession();
  }, [appServices]);
  useEffect(() => appServices.profileLinks.listenForLinks(), [appServices]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={appServices}>
            <LanguageProvider>
              <ThemeProvider>
                <RootNavigator />
                <Toast />
              </ThemeProvider>
            </LanguageProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
