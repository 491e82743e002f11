import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AlertNoteSheet } from './src/components/alerts/AlertNoteSheet';
import { ErrorBoundary, Trouble } from './src/components/ErrorBoundary';
import { Stack } from './src/components/ui/Layout';
import { TapShield } from './src/components/ui/TapShield';
import { Toast } from './src/components/ui/Toast';
import type { Client } from './src/data/client';
import { usePalette } from './src/hooks/usePalette';
import { usePhoneEvents } from './src/hooks/usePhoneEvents';
import { FONTS } from './src/lib/theme';
import { RootNavigator } from './src/navigation/RootNavigator';
import { SignInSteps } from './src/navigation/SignInSteps';
import { UpdateScreen } from './src/screens/account/UpdateScreen';
import type { Services } from './src/services/services';
import { client, showClient, useAccountStore } from './src/store/clientStore';

const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  [FONTS.heavy]: Inter_800ExtraBold,
};

void SplashScreen.preventAutoHideAsync();
// They load while the rest starts. `useFonts` reports how it went.
loadAsync(FONT_FILES).catch(() => undefined);

/** The root component that shows this client. */
export function appFor(shown: Client<Services>): () => ReactElement | null {
  showClient(shown);
  return App;
}

function App(): ReactElement | null {
  const { scheme } = usePalette();
  const phase = useAccountStore((state) => state.phase);
  const retired = useAccountStore(({ link }) => link === 'updateApp');
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = (fontsLoaded || fontError !== null) && phase !== 'starting';

  usePhoneEvents();

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <Stack fill role="main">
      <SafeAreaProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary>
          {phase === 'unreadable' ? (
            <Trouble cause="unreadable" onRetry={client().open} />
          ) : retired ? (
            <UpdateScreen />
          ) : phase === 'signedIn' ? (
            <RootNavigator />
          ) : (
            <SignInSteps />
          )}
        </ErrorBoundary>
        {phase === 'signedIn' && <AlertNoteSheet />}
        <Toast />
        <TapShield />
      </SafeAreaProvider>
    </Stack>
  );
}
