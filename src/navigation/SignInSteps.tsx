import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { EnterCodeScreen } from '../screens/account/EnterCodeScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { useSignInStore } from '../store/signInStore';

/** The address, then the code. Without a navigator, so that a first launch does not wait for one. */
export function SignInSteps(): ReactElement {
  const awaitedFor = useSignInStore(({ awaited }) => awaited?.email);
  const [email, setEmail] = useState(awaitedFor ?? '');
  const [atCode, setAtCode] = useState(awaitedFor !== undefined);

  useEffect(() => {
    if (!atCode || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setAtCode(false);
      return true;
    });
    return () => listener.remove();
  }, [atCode]);

  function askForCode(address: string): void {
    setEmail(address);
    setAtCode(true);
  }
  return atCode ? (
    <EnterCodeScreen email={email} onBack={() => setAtCode(false)} />
  ) : (
    <WelcomeScreen lastEmail={email} onAddress={askForCode} />
  );
}
