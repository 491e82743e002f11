import type { ReactElement } from 'react';
import type { CheckStage } from '../../domain/check/guidedCheck';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { account, useLiveStore } from '../../store/clientStore';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Layout';
import { Text } from '../ui/Text';
import { AnswerButton } from '../vehicle/AlternatorAnswers';
import { LiveProblems } from '../vehicle/ReadControl';

interface CheckControlsProps {
  vehicleId: string;
  /** Undefined before the first reading. */
  stage: CheckStage | undefined;
  skipTo: (stage: CheckStage) => void;
}

/** The buttons under a check that has not ended: connecting, and what only a person can tell. */
export function CheckControls({ vehicleId, stage, skipTo }: CheckControlsProps): ReactElement {
  const t = useWording();
  const phase = useLiveStore((live) => live.phase);
  const isGuess = useVehicle(vehicleId, ({ battery }) => battery.engineKnown?.from !== 'sensor');

  if (phase === 'idle' || phase === 'connecting') {
    const label = stage ? t.check.reconnect : t.check.begin;
    return (
      <>
        <LiveProblems />
        {stage && (
          <Text tone="second" centered>
            {t.check.paused}
          </Text>
        )}
        <Button
          label={phase === 'idle' ? label : t.battery.connecting}
          busy={phase === 'connecting'}
          onPress={() => account().live.start(vehicleId)}
        />
      </>
    );
  }

  return (
    <>
      <LiveProblems />
      {stage === 'switchOff' && isGuess && (
        <AnswerButton vehicleId={vehicleId} answer="engineOff" />
      )}
      {stage === 'switchOff' && (
        <Button kind="secondary" label={t.check.chargingOnly} onPress={() => skipTo('idle')} />
      )}
      {stage === 'start' && (
        <Columns gap="tight">
          <Button kind="secondary" label={t.check.willNotStart} onPress={() => skipTo('done')} />
          {isGuess && (
            <Button kind="secondary" label={t.check.isRunning} onPress={() => skipTo('idle')} />
          )}
        </Columns>
      )}
    </>
  );
}
