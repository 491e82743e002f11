import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { CHECK_STEPS } from '../../domain/check/checkResult';
import type { CheckStage } from '../../domain/check/guidedCheck';
import { MINUTE_MS } from '../../domain/common/time';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWording } from '../../hooks/useWording';
import { useLiveStore } from '../../store/clientStore';
import { Inline, Stack } from '../ui/Layout';
import { LevelBar } from '../ui/LevelBar';
import { Text } from '../ui/Text';
import { LiveTrace } from '../vehicle/LiveTrace';
import { GarageWarning } from './CheckIntro';

interface CheckProgressProps {
  vehicleId: string;
  stage: Exclude<CheckStage, 'done'>;
  /** Of this stage, from 0 to 1. */
  progress: number;
}

/** What to do now, how far the check has come, and the voltage as it happens. */
export function CheckProgress({ vehicleId, stage, progress }: CheckProgressProps): ReactElement {
  // A phone that locks itself would end the connection.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const t = useWording();
  const millivolts = useLiveStore(({ trace }) => trace.at(-1)?.voltageMv);
  const current = Math.max(
    0,
    CHECK_STEPS.findIndex((step) => step === stage),
  );
  useAnnouncement(t.check.order[stage]);

  return (
    <>
      <Inline gap="snug">
        {CHECK_STEPS.map((step, place) => (
          <Stack key={step} fill>
            <LevelBar
              percent={place < current ? 100 : place === current ? 100 * progress : 0}
              tone={place < current ? 'good' : 'middling'}
            />
          </Stack>
        ))}
      </Inline>
      <Stack gap="snug">
        <Text variant="label" tone="second">
          {t.check.stepOf(current + 1, CHECK_STEPS.length)}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {t.check.order[stage]}
        </Text>
        <Text tone="second">{t.check.why[stage]}</Text>
      </Stack>
      {stage === 'start' && <GarageWarning />}
      {millivolts !== undefined && (
        <Text variant="gauge" centered tabular>
          {t.format.volts(millivolts)}
        </Text>
      )}
      <LiveTrace vehicleId={vehicleId} height={220} spanMs={2 * MINUTE_MS} />
    </>
  );
}
