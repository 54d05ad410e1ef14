import { createClient } from '@hopword/client';
import { ClientProvider } from '@hopword/client/react';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { AppRoot } from './navigation/AppRoot';

export default function App({ services }) {
  const [client] = useState(() => createClient(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ClientProvider client={client}>
              <ThemeProvider>
                <AppRoot />
              </ThemeProvider>
            </ClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
