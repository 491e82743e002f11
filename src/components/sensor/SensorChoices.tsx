import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NearbySensor } from '../../domain/records/sensor';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { useAccountStore } from '../../store/clientStore';
import { Inline, Stack } from '../ui/Layout';
import { ChoiceMark, Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

const STRONG_DBM = -65;
const FAIR_DBM = -80;
const BARS_FROM_DBM = [-Infinity, -90, FAIR_DBM, STRONG_DBM];

function signalOf(rssiDbm: number): 'strong' | 'fair' | 'weak' {
  if (rssiDbm >= STRONG_DBM) return 'strong';
  return rssiDbm >= FAIR_DBM ? 'fair' : 'weak';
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
        const chosen = serial === chosenSerial;
        return (
          <Touchable
            key={serial}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChoose(sensor)}
          >
            <Row label={serial} detail={detailLine(detail)}>
              <SignalBars rssiDbm={rssiDbm} />
              <ChoiceMark chosen={chosen} />
            </Row>
          </Touchable>
        );
      })}
    </Stack>
  );
}

function SignalBars({ rssiDbm }: { rssiDbm: number }): ReactElement {
  const { good, third } = usePalette();
  return (
    <Inline aria-hidden gap="hair" style={styles.bars}>
      {BARS_FROM_DBM.map((fromDbm, place) => (
        <View
          key={fromDbm}
          style={[
            styles.bar,
            { height: 6 + 4 * place },
            rssiDbm >= fromDbm
              ? { backgroundColor: good }
              : { backgroundColor: third, opacity: 0.35 },
          ]}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  bar: { width: 4, borderRadius: 1.5 },
});
