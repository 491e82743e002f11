import { useEffect, useState, type ReactElement } from 'react';
import { CheckControls } from '../../components/check/CheckControls';
import { CheckIntro } from '../../components/check/CheckIntro';
import { CheckProgress } from '../../components/check/CheckProgress';
import { CheckSummary } from '../../components/check/CheckSummary';
import { useCheckRun } from '../../components/check/useCheckRun';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { Button } from '../../components/ui/Button';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { checkResultOf, checksOf } from '../../domain/check/checkResult';
import { progressOf } from '../../domain/check/guidedCheck';
import type { CheckFigures } from '../../domain/records/batteryCare';
import { useAction } from '../../hooks/useAction';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { toneOfConclusion } from '../../lib/tones';
import type { RouteProps } from '../../navigation/routes';
import { saveCheck } from '../../store/batteryActions';
import { account } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';

export function CheckScreen({ route, navigation }: RouteProps<'Check'>): ReactElement {
  const { vehicleId } = route.params;
  const t = useWording();
  const today = useClockStore((clock) => clock.today);
  const name = useVehicle(vehicleId, (vehicle) => vehicle.name);
  const [earlier] = useState(useVehicle(vehicleId, ({ battery }) => checksOf(battery)));
  const [run, skipTo] = useCheckRun();

  function body(): ReactElement {
    if (!run) return <CheckIntro checks={earlier} />;
    if (run.stage === 'done') {
      return (
        <CheckSummary figures={run.figures} earlier={earlier[0]} caption={t.format.date(today)} />
      );
    }
    return <CheckProgress vehicleId={vehicleId} stage={run.stage} progress={progressOf(run)} />;
  }

  const done = run?.stage === 'done';
  return (
    <Screen
      title={t.check.title}
      subtitle={name}
      haze={done ? toneOfConclusion(checkResultOf(run.figures).conclusion) : undefined}
      onBack={navigation.goBack}
      footer={
        done ? (
          <SaveAndClose vehicleId={vehicleId} figures={run.figures} onClose={navigation.goBack} />
        ) : (
          <CheckControls vehicleId={vehicleId} stage={run?.stage} skipTo={skipTo} />
        )
      }
    >
      <ScreenBody>{body()}</ScreenBody>
    </Screen>
  );
}

interface SaveAndCloseProps {
  vehicleId: string;
  figures: CheckFigures;
  onClose: () => void;
}

/** Lets the sensor go and saves as it appears, so that no way of leaving loses the result. */
function SaveAndClose({ vehicleId, figures, onClose }: SaveAndCloseProps): ReactElement {
  const t = useWording();
  const save = useAction(() => saveCheck(vehicleId, figures));
  const [saveAtOnce] = useState(() => save.run);
  useEffect(() => {
    account().live.stop();
    void saveAtOnce();
  }, [saveAtOnce]);

  return save.failure ? (
    <SubmitFooter label={t.common.retry} action={save} />
  ) : (
    <Button label={t.common.done} onPress={onClose} />
  );
}
