import { useState, type ReactElement } from 'react';
import { knownSerialOf } from '../../src/domain/records/vehicle';
import { detailLine } from '../../src/i18n/formats';
import { useAccountStore } from '../../src/store/clientStore';
import { fakeSensor } from '../../test/fakes/fakeSensorLink';
import { addSensors, spareSensor, useAir } from '../standIns/surroundings';
import { Choice } from './Choice';
import { FrameFileControl } from './FrameFileControl';
import { SensorControls } from './SensorControls';

/** Follows the vehicle that is open on the phone, until another sensor is chosen. */
export function SensorPanel(): ReactElement {
  const vehicles = useAccountStore((state) => state.vehicles);
  const openId = useAccountStore(({ histories }) => [...histories.keys()].at(-1));
  const open = vehicles.get(openId ?? '');
  const openSerial = open && knownSerialOf(open);
  const names = new Map(
    [...vehicles.values()].map((vehicle) => [knownSerialOf(vehicle), vehicle.name]),
  );
  return <SensorChooser key={`${openId}/${openSerial}`} firstSerial={openSerial} names={names} />;
}

interface SensorChooserProps {
  firstSerial?: string | null;
  /** The account's vehicles, by serial. */
  names: ReadonlyMap<string | null, string>;
}

function SensorChooser({ firstSerial, names }: SensorChooserProps): ReactElement {
  const { sensors } = useAir();
  const spare = sensors.find((candidate) => !names.has(candidate.serial));
  const [serial, setSerial] = useState(firstSerial ?? (spare ?? sensors[0])?.serial ?? '');
  const sensor = sensors.find((candidate) => candidate.serial === serial);

  function add(): void {
    const added = sensor || !serial ? spareSensor() : fakeSensor(serial);
    addSensors([added]);
    setSerial(added.serial);
  }

  const serials = Object.fromEntries(
    [serial, ...sensors.map((other) => other.serial)].map((each) => [
      each,
      detailLine([names.get(each), each]),
    ]),
  );
  return (
    <section>
      <h2>{detailLine(['Simulated sensor', names.get(serial)])}</h2>
      <div className="fields">
        <Choice label="Serial" texts={serials} value={serial} onChange={setSerial} />
        <button onClick={add}>{sensor ? 'Add a sensor' : 'Simulate it'}</button>
      </div>
      {sensor && <SensorControls sensor={sensor} />}
      {sensor && <FrameFileControl sensor={sensor} />}
    </section>
  );
}
