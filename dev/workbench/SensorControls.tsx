import { useEffect, useState, type ReactElement } from 'react';
import type { Frame } from '../../src/domain/sensor/frame';
import { detailLine } from '../../src/i18n/formats';
import {
  benchVehicleOf,
  CONTROLS,
  frameNow,
  SCENES,
  withScene,
  withTyped,
} from '../../test/fakes/benchVehicle';
import type { FakeSensor } from '../../test/fakes/fakeSensorLink';
import { changeSensor } from '../standIns/surroundings';
import { Choice } from './Choice';

const VALUE_LABELS = {
  voltageMv: 'Millivolts',
  socPct: 'Charge %',
  healthPct: 'Health %',
  remainingMonths: 'Months left',
  tempC: 'Degrees C',
};
const ALTERNATOR_BYTES: Record<string, string> = {
  0: '0: unknown',
  1: '1: ok',
  2: '2: low',
  3: '3: over',
};
const FAULT_TEXTS = {
  none: 'None',
  badChecksum: 'Bad checksum',
  busy: 'Busy',
  outOfRange: 'Out of range',
};

export function SensorControls({ sensor }: { sensor: FakeSensor }): ReactElement {
  const { serial, fault } = sensor;
  const bench = sensor.bench ?? benchVehicleOf(sensor.values);
  const [, redraw] = useState({});
  useEffect(() => {
    const timer = setInterval(() => redraw({}), 1000);
    return () => clearInterval(timer);
  }, []);

  const frame = frameNow(bench);
  const { running, charger, loads, alternator } = bench.vehicle;
  const set = (values: Partial<Frame>): void =>
    changeSensor(serial, { bench: withTyped(bench, values) });
  const buttonsFor = (scenes: typeof SCENES): ReactElement => (
    <div className="buttons">
      {Object.entries(scenes).map(([label, scene]) => (
        <button
          key={label}
          onClick={() => changeSensor(serial, { bench: withScene(bench, scene) })}
        >
          {label}
        </button>
      ))}
    </div>
  );

  return (
    <>
      {buttonsFor(SCENES)}
      <p>
        {detailLine([
          running || frame.alternator ? 'Engine on' : 'Engine off',
          `${alternator} alternator`,
          charger && 'charger on',
          loads && 'lights on',
        ])}
      </p>
      {buttonsFor(CONTROLS)}
      <div className="fields">
        {Object.entries(VALUE_LABELS).map(([name, label]) => (
          <label key={name}>
            {label}
            <NumberInput
              value={frame[name as keyof Frame]}
              onChange={(value) => set({ [name]: value })}
            />
          </label>
        ))}
        <Choice
          label="Alternator byte"
          texts={ALTERNATOR_BYTES}
          value={String(frame.alternator)}
          onChange={(byte) => set({ alternator: Number(byte) })}
        />
        <Choice
          label="Fault"
          texts={FAULT_TEXTS}
          value={fault}
          onChange={(next) => changeSensor(serial, { fault: next })}
        />
      </div>
    </>
  );
}

/** Takes effect on Enter or on leaving, so that typing 85 never sends a charge of 8. */
function NumberInput({
  value,
  onChange,
}: {
  value: number;
  onChange: (value: number) => void;
}): ReactElement {
  const [held, setHeld] = useState<{ text: string; edited: boolean } | null>(null);

  function leave(): void {
    if (held?.edited && held.text) onChange(Number(held.text));
    setHeld(null);
  }

  return (
    <input
      type="number"
      value={held?.text ?? value}
      onFocus={() => setHeld({ text: String(value), edited: false })}
      onChange={({ target }) => setHeld({ text: target.value, edited: true })}
      onBlur={leave}
      onKeyDown={({ key, currentTarget }) => key === 'Enter' && currentTarget.blur()}
    />
  );
}
