import { useState, type ReactElement } from 'react';
import { SENSOR_KINDS, type NearbySensor } from '../../domain/records/sensor';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { account, failureOf } from '../../store/clientStore';
import { showToast, toastIfFails } from '../../store/toastStore';
import { LabelledSegments } from '../form/Labelled';
import { SubmitFooter } from '../form/SubmitFooter';
import { SaleBanner } from '../sharing/SaleBanner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useSensorHolders } from './SensorChoices';

interface PairControlsProps {
  vehicleId: string;
  sensor: NearbySensor;
  /** The user has settled on this sensor, whatever else the scan still finds. */
  onUse: () => void;
  onPaired: () => void;
}

export function PairControls({
  vehicleId,
  sensor,
  onUse,
  onPaired,
}: PairControlsProps): ReactElement {
  const t = useWording();
  const holder = useSensorHolders().get(sensor.serial);
  const [kind, setKind] = useState(useVehicle(vehicleId, ({ sensor }) => sensor?.kind ?? 'kit'));
  const [sheet, askToMove] = useSheet();

  async function pair(move: boolean): Promise<void> {
    onUse();
    await account().sensors.pair(vehicleId, sensor, kind, move);
    showToast(t.sensor.paired);
    onPaired();
    toastIfFails(account().sensors.readOnce(vehicleId, sensor.serial));
    toastIfFails(account().phoneProfile.askForNotifications());
  }
  const pairOrAsk = useAction(() =>
    pair(false).catch((error: unknown) => {
      if (failureOf(error) !== 'sensorOnOwnVehicle') throw error;
      askToMove();
    }),
  );

  return (
    <>
      {pairOrAsk.failure === 'sensorTaken' ? (
        <SaleBanner />
      ) : (
        <LabelledSegments
          label={t.sensor.kindLabel}
          options={SENSOR_KINDS}
          textOf={(option) => t.sensor.kind[option]}
          value={kind}
          onChange={(chosen) => {
            onUse();
            setKind(chosen);
          }}
        />
      )}
      <SubmitFooter label={t.sensor.confirm} action={pairOrAsk} />
      <ConfirmSheet
        {...sheet}
        title={`${t.sensor.move}?`}
        effect={holder ? t.sensor.moveQuestion(holder) : t.failure.sensorOnOwnVehicle}
        confirmLabel={t.sensor.move}
        onConfirm={() => pair(true)}
      />
    </>
  );
}
