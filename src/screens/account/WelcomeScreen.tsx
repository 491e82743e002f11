import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';
import { SignInFailure } from '../../components/account/SignInFailure';
import { EmailField } from '../../components/form/Fields';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { IconWell } from '../../components/ui/Icon';
import { Inline, Stack } from '../../components/ui/Layout';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { BatteryDrawing } from '../../components/vehicle/BatteryDrawing';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { SPACE } from '../../lib/theme';
import { ENDPOINTS } from '../../protocol/endpoints';
import { client, useAccountStore } from '../../store/clientStore';
import { useSignInStore } from '../../store/signInStore';

/** The first request loads every schema, which must not hold up the first frame. */
const PROBE_AFTER_MS = 500;

const PROMISES = [
  { icon: 'battery', text: 'charge' },
  { icon: 'falling', text: 'warning' },
  { icon: 'truck', text: 'fleet' },
  { icon: 'mail', text: 'noPassword' },
] as const;

interface WelcomeProps {
  lastEmail: string;
  onAddress(email: string): void;
}

export function WelcomeScreen({ lastEmail, onAddress }: WelcomeProps): ReactElement {
  const t = useWording();
  const offline = useAccountStore(({ link }) => link === 'offline');
  const expired = useAccountStore(({ phase }) => phase === 'expired');
  const accountDeleted = useSignInStore((state) => state.accountDeleted);

  const inForeground = useAccountStore((state) => state.inForeground);
  const hasCode = useRef(false);
  const form = useDraftForm({
    schema: () => ENDPOINTS.requestCode.body.pick({ email: true }),
    initial: { email: lastEmail },
    async save({ email }) {
      if (!hasCode.current) await client().session.requestCode(email);
      onAddress(email);
    },
  });
  useEffect(() => {
    const probe = setTimeout(() => void client().session.probeLink(), PROBE_AFTER_MS);
    return () => clearTimeout(probe);
  }, [inForeground]);

  const { failure, busy, run } = form.submit;
  async function goOnWithoutMail(): Promise<void> {
    hasCode.current = true;
    await run();
    hasCode.current = false;
  }

  const footer = (
    <>
      {offline ? (
        <Banner icon="offline" title={t.welcome.offline} />
      ) : accountDeleted && !failure ? (
        <Banner
          icon="info"
          tone="third"
          title={t.deletion.done.title}
          detail={t.deletion.leftPhone}
        />
      ) : (
        failure !== 'offline' && (
          <SignInFailure asking failure={failure ?? (expired ? 'signedOut' : null)} />
        )
      )}
      <EmailField form={form} />
      <Button label={t.welcome.signIn} busy={busy} onPress={run} />
      <Button kind="quiet" label={t.welcome.haveCode} onPress={goOnWithoutMail} />
    </>
  );
  return (
    <Screen haze="good" footer={footer}>
      <ScreenBody>
        <Stack gap="margin" style={styles.pitch}>
          <Stack gap="hair">
            {/* Not the moving gauge, so that a first launch does not wait for the animation library. */}
            <BatteryDrawing
              tone="good"
              charging
              renderCharge={(full) => <Rect {...full} width={0.83 * full.width} />}
            />
            <Text variant="gauge" role="heading" centered style={styles.name}>
              Cranklight
            </Text>
            <Text variant="heading" tone="middling" centered>
              {t.welcome.promise}
            </Text>
          </Stack>
          <Stack>
            {PROMISES.map(({ icon, text }) => (
              <Inline key={text}>
                <IconWell name={icon} />
                <Text tone="second">{t.welcome[text]}</Text>
              </Inline>
            ))}
          </Stack>
        </Stack>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { marginHorizontal: -SPACE.margin },
  pitch: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACE.margin },
});
