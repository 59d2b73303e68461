import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { Toast } from '@/components/ui/Toast';
import { AppContext } from '@/context/AppContext';
import { createI18n } from '@/i18n/createI18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createAppServices } from '@/services/createAppServices';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface AppProps {
  apiUrl: string;
  adapters: DeviceAdapters;
}

export function App({ apiUrl, adapters }: AppProps): ReactNode {
  const [appServices] = useState(() => createAppServices(adapters, apiUrl));
  const [i18n] = useState(createI18n);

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
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <RootNavigator />
                <Toast />
              </ThemeProvider>
            </I18nextProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
