import { useSessionState, useSettings } from '@hopword/client/react';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ToastHost } from '../components/ToastHost';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { TooltipProvider } from '../context/TooltipContext';
import { useClientLifecycle } from '../hooks/useClientLifecycle';
import { useSharedContainerSync } from '../sharedContainer/useSharedContainerSync';
import { FONT_FILES } from '../utils/fonts';
import { RootNavigator } from './RootNavigator';
import { useIncomingDeepLink } from './useIncomingDeepLink';

function LoadedApp() {
  const { colorScheme } = useTheme();
  const { appearance, splashScreen } = useServices();
  const selectedScheme = useSettings((settings) => settings.colorScheme);
  const deepLinkProps = useIncomingDeepLink();

  useEffect(() => {
    appearance.setColorScheme(selectedScheme);
  }, [appearance, selectedScheme]);

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <TooltipProvider>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        <RootNavigator {...deepLinkProps} />
      </ErrorBoundary>
      <ToastHost />
    </TooltipProvider>
  );
}

/** Renders nothing, so that the splash screen stays up, until the fonts and the cache have loaded. */
export function AppRoot() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStarting = useSessionState((state) => state.status === 'starting');
  useClientLifecycle();
  useSharedContainerSync();
  return !isStarting && (areFontsLoaded || fontError) ? <LoadedApp /> : null;
}
