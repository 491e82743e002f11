import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { AppState, useColorScheme, type AppStateStatus } from 'react-native';
import { client } from '../store/clientStore';
import { followClient } from '../store/screenLifecycle';
import { toastIfFails } from '../store/toastStore';

function followAppState(state: AppStateStatus): void {
  if (state === 'active') toastIfFails(client().enterForeground());
  if (state === 'background') toastIfFails(client().enterBackground());
}

/** Tells the client of the phone's theme and languages, and when the app comes and goes. */
export function usePhoneEvents(): void {
  const scheme = useColorScheme();
  const locales = useLocales();
  useLayoutEffect(
    () => client().preferences.followPhone(scheme === 'light' ? 'light' : 'dark'),
    [scheme, locales],
  );
  useEffect(() => followClient(), []);

  useEffect(() => {
    // The system also draws the app when it wakes it in the background.
    if (AppState.currentState === 'background') void client().open();
    else followAppState('active');
    const subscription = AppState.addEventListener('change', followAppState);
    return () => {
      subscription.remove();
      followAppState('background');
    };
  }, []);
}
