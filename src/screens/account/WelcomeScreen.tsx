import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmailField } from '../../components/form/Fields';
import { Banner, FailureBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { IconWell } from '../../components/ui/Icon';
import { Inline, Stack } from '../../components/ui/Layout';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { BatteryGauge } from '../../components/vehicle/BatteryGauge';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import { SPACE } from '../../lib/theme';
import type { RouteProps } from '../../navigation/routes';
import { ENDPOINTS } from '../../protocol/endpoints';
import { client, useAccountStore } from '../../store/clientStore';

const addressSchema = ENDPOINTS.requestCode.body.pick({ email: true });

const PROMISES = [
  { icon: 'battery', text: 'charge' },
  { icon: 'falling', text: 'warning' },
  { icon: 'truck', text: 'fleet' },
  { icon: 'mail', text: 'noPassword' },
] as const;

export function WelcomeScreen({ navigation }: RouteProps<'Welcome'>): ReactElement {
  const t = useWording();
  const offline = useAccountStore(({ link }) => link === 'offline');
  const expired = useAccountStore(({ phase }) => phase === 'expired');
  const [askedFor, setAskedFor] = useState('');
  const enterCode = (email: string): void => navigation.navigate('EnterCode', { email });
  const form = useDraftForm({
    draft: 'signIn',
    schema: addressSchema,
    initial: { email: '' },
    async save({ email }) {
      setAskedFor(email);
      await client().session.requestCode(email);
      enterCode(email);
    },
  });
  useEffect(() => void client().session.probeLink(), []);

  const { failure, busy, run } = form.submit;
  const footer = (
    <>
      {offline && <Banner icon="offline" title={t.welcome.offline} />}
      {failure !== 'offline' && (
        <FailureBanner failure={failure ?? (expired ? 'signedOut' : null)} />
      )}
      <EmailField form={form} />
      <Button label={t.welcome.signIn} busy={busy} onPress={run} />
      {/* Whoever used up the address's codes, the last one is in its owner's mailbox. */}
      {failure === 'tooManyRequests' && (
        <Button kind="quiet" label={t.welcome.haveCode} onPress={() => enterCode(askedFor)} />
      )}
    </>
  );
  return (
    <Screen haze="good" footer={footer}>
      <ScreenBody>
        <Stack gap="margin" style={styles.pitch}>
          <Stack gap="hair">
            <BatteryGauge socPct={83} tone="good" charging />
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
