import { useEffect, useLayoutEffect } from 'react';
import { AppState, useColorScheme, type AppStateStatus } from 'react-native';
import { client, device, usePreferenceStore } from '../store/clientStore';
import { followClient } from '../store/screenLifecycle';
import { toastIfFails } from '../store/toastStore';

function followAppState(state: AppStateStatus): void {
  if (state === 'active') toastIfFails(client().enterForeground());
  if (state === 'background') toastIfFails(client().enterBackground());
}

/** Keeps the client and the phone agreed on the theme, and on when the app is in front. */
export function usePhoneEvents(): void {
  const scheme = useColorScheme();
  useLayoutEffect(
    () => client().preferences.followPhone(scheme === 'light' ? 'light' : 'dark'),
    [scheme],
  );
  useEffect(() => followClient(), []);

  const theme = usePreferenceStore((state) => state.theme);
  useEffect(() => device().setSystemTheme(theme === 'phone' ? 'unspecified' : theme), [theme]);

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
