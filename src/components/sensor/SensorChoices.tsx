import { useMemo, type ReactElement } from 'react';
import type { NearbySensor } from '../../domain/records/sensor';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { useAccountStore } from '../../store/clientStore';
import { Stack } from '../ui/Layout';
import { ChoiceRow } from '../ui/Row';

function signalOf(rssiDbm: number): 'strong' | 'fair' | 'weak' {
  if (rssiDbm >= -65) return 'strong';
  return rssiDbm >= -80 ? 'fair' : 'weak';
}

/** The names of the account's vehicles, by the serial of their sensor. */
export function useSensorHolders(): ReadonlyMap<string | undefined, string> {
  const vehicles = useAccountStore((state) => state.vehicles);
  return useMemo(
    () => new Map(Array.from(vehicles.values(), ({ sensor, name }) => [sensor?.id, name])),
    [vehicles],
  );
}

interface SensorChoicesProps {
  sensors: readonly NearbySensor[];
  chosenSerial: string | undefined;
  onChoose: (sensor: NearbySensor) => void;
}

export function SensorChoices({
  sensors,
  chosenSerial,
  onChoose,
}: SensorChoicesProps): ReactElement {
  const t = useWording();
  const holders = useSensorHolders();
  return (
    <Stack gap="tight" role="radiogroup" aria-label={t.sensor.nearby}>
      {sensors.map((sensor) => {
        const { serial, rssiDbm } = sensor;
        const holder = holders.get(serial);
        const detail = [
          t.sensor.signal[signalOf(rssiDbm)],
          `${rssiDbm}\u00a0dBm`,
          holder && t.sensor.pairedWith(holder),
        ];
        return (
          <ChoiceRow
            key={serial}
            icon="bluetooth"
            label={serial}
            detail={detailLine(detail)}
            chosen={serial === chosenSerial}
            onPress={() => onChoose(sensor)}
          />
        );
      })}
    </Stack>
  );
}
