import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { enterBackground, enterForeground } from '../store/appLifecycle';
import { usePreferenceStore } from '../store/preferenceStore';

/** Tells the stores of the phone's theme and languages, and when the app comes and goes. */
export function usePhoneEvents(): void {
  const scheme = useColorScheme();
  const locales = useLocales();

  useLayoutEffect(() => {
    usePreferenceStore.setState({
      phoneScheme: scheme === 'light' ? 'light' : 'dark',
      phoneLocales: locales.map(({ languageCode, regionCode }) =>
        regionCode?.length === 2 ? `${languageCode}-${regionCode}` : `${languageCode}`,
      ),
    });
  }, [scheme, locales]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') enterForeground();
      if (state === 'background') void enterBackground();
    });
    return () => subscription.remove();
  }, []);
}
