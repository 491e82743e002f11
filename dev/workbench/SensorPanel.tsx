import { useState, type ReactElement } from 'react';
import { knownSerialOf } from '../../src/domain/records/vehicle';
import type { Frame } from '../../src/domain/sensor/frame';
import { useAccountStore } from '../../src/store/clientStore';
import { fakeSensor, type FakeSensor } from '../../test/fakes/fakeSensorLink';
import { parseFrameFile } from '../../test/fakes/frames';
import { addSensors, changeSensor, spareSensor, useAir } from '../standIns/surroundings';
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

/** Follows the vehicle that is open on the phone, until another sensor is chosen. */
export function SensorPanel(): ReactElement {
  const openSerial = useAccountStore(({ histories, vehicles }) => {
    const open = vehicles.get([...histories.keys()][0] ?? '');
    return open && knownSerialOf(open);
  });
  return <SensorChooser key={openSerial} firstSerial={openSerial} />;
}

function SensorChooser({ firstSerial }: { firstSerial?: string | null }): ReactElement {
  const { sensors } = useAir();
  const [serial, setSerial] = useState(firstSerial ?? sensors[0]?.serial ?? '');
  const sensor = sensors.find((candidate) => candidate.serial === serial);

  function add(): void {
    const added = sensor || !serial ? spareSensor() : fakeSensor(serial);
    addSensors([added]);
    setSerial(added.serial);
  }
  const serials = Object.fromEntries(
    [serial, ...sensors.map((other) => other.serial)].map((text) => [text, text]),
  );
  return (
    <section>
      <h2>Simulated sensor</h2>
      <div className="fields">
        <Choice label="Serial" texts={serials} value={serial} onChange={setSerial} />
        <button onClick={add}>{sensor ? 'Add a sensor' : 'Simulate it'}</button>
      </div>
      {sensor && <SensorControls sensor={sensor} />}
      {sensor && <FrameFileControl sensor={sensor} />}
    </section>
  );
}

function SensorControls({
  sensor: { serial, values, fault },
}: {
  sensor: FakeSensor;
}): ReactElement {
  const set = (change: Partial<Frame>): void =>
    changeSensor(serial, { values: { ...values, ...change } });
  const batteries = values.voltageMv > 18_000 ? 2 : 1;
  const crank = (): Partial<Frame> => ({
    crankMinMv: batteries * (9600 + Math.round(Math.random() * 500)),
  });
  return (
    <>
      <div className="fields">
        {Object.entries(VALUE_LABELS).map(([name, label]) => (
          <label key={name}>
            {label}
            <NumberInput
              value={values[name as keyof Frame]}
              onChange={(value) => set({ [name]: value })}
            />
          </label>
        ))}
        <Choice
          label="Alternator byte"
          texts={ALTERNATOR_BYTES}
          value={String(values.alternator)}
          onChange={(byte) => set({ alternator: Number(byte) })}
        />
        <Choice
          label="Fault"
          texts={FAULT_TEXTS}
          value={fault}
          onChange={(next) => changeSensor(serial, { fault: next })}
        />
      </div>
      <div className="buttons">
        <button onClick={() => set({ ...crank(), voltageMv: batteries * 14_200, alternator: 1 })}>
          Start the engine
        </button>
        <button onClick={() => set({ voltageMv: batteries * 12_600, alternator: 0 })}>
          Stop the engine
        </button>
        <button onClick={() => set(crank())}>Crank only</button>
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
  return (
    <input
      key={value}
      type="number"
      defaultValue={value}
      onBlur={({ target }) => onChange(Number(target.value))}
      onKeyDown={({ key, currentTarget }) => key === 'Enter' && currentTarget.blur()}
    />
  );
}

function FrameFileControl({ sensor: { serial, recording } }: { sensor: FakeSensor }): ReactElement {
  const [problem, setProblem] = useState('');
  async function load(file: File | undefined): Promise<void> {
    try {
      setProblem('');
      changeSensor(serial, { recording: file && parseFrameFile(await file.text()) });
    } catch (error) {
      setProblem((error as Error).message);
    }
  }
  if (recording) {
    return (
      <p>
        The next connection plays {recording.length} frames.{' '}
        <button onClick={() => load(undefined)}>Eject</button>
      </p>
    );
  }
  return (
    <label>
      Play a frame file
      <input type="file" onChange={({ target }) => load(target.files?.[0])} />
      {problem && <span role="alert">{problem}</span>}
    </label>
  );
}
