import { readYard, type PairingObstacle } from '../data/sensor/readYard';
import { SensorTurns } from '../data/sensor/sensorTurns';
import { roleOf } from '../domain/access/rights';
import { SECOND_MS } from '../domain/common/time';
import { HISTORY_SLOT_MS } from '../domain/readings/keepReadings';
import type { NearbySensor, SensorKind } from '../domain/records/sensor';
import type { Vehicle } from '../domain/records/vehicle';
import { SCAN_DURATION_MS } from '../services/sensor/sensorLink';
import { useAccountStore } from './accountStore';
import { currentAccount } from './currentAccount';
import { device } from './device';
import { failureOf } from './failure';
import { changeOnServer, syncNow } from './syncActions';

const QUIET_SCAN_MS = 3 * SECOND_MS;
const QUIET_READS = 3;

export const sensorTurns = new SensorTurns();

export async function scanForSensors(
  onFound: (sensor: NearbySensor) => void,
  turn: AbortController,
): Promise<void> {
  await sensorTurns.take(
    (signal) => device().sensorLink.scan(SCAN_DURATION_MS, { onFound, signal }),
    turn,
  );
}

/** `move` takes the sensor from another of the account's vehicles. */
export function pairWith(
  vehicleId: string,
  { serial, firmware }: NearbySensor,
  kind: SensorKind,
  move = false,
): Promise<void> {
  return changeOnServer('pairSensor', { body: { vehicleId, serial, kind, firmware, move } });
}

export function unpair(id: string): Promise<void> {
  sensorTurns.stop();
  return changeOnServer('unpairSensor', { params: { id } });
}

export function pairExpected(
  vehicle: Vehicle,
  sensor: NearbySensor,
): Promise<PairingObstacle | null> {
  return pairWith(vehicle.id, sensor, 'kit').then(
    () => null,
    (error: unknown) =>
      ['sensorTaken', 'sensorOnOwnVehicle'].includes(failureOf(error))
        ? 'sensorTaken'
        : 'pairingNeedsLink',
  );
}

/** Those with a sensor, or expecting one. Reading a vehicle unasked must not accept its invite. */
export function vehiclesToListenFor(): Vehicle[] {
  const { vehicles, profile } = useAccountStore.getState();
  return [...vehicles.values()].filter((vehicle) => {
    const role = roleOf(vehicle, profile);
    return vehicle.sensor
      ? role !== 'invited'
      : vehicle.expectedSerial !== null && role === 'owner';
  });
}

/** Reads the nearest few sensors without a tap. It never prompts, and gives way to the user. */
export async function readNearbyQuietly(): Promise<void> {
  const link = device().sensorLink;
  if (!(await link.isPermitted()) || !sensorTurns.idle) return;
  const { replica } = currentAccount();
  const vehicles = vehiclesToListenFor().filter(
    ({ battery }) => replica.now() - (battery.latest?.takenAt ?? 0) >= HISTORY_SLOT_MS,
  );
  if (vehicles.length === 0) return;

  const round = { link, replica, vehicles, pairExpected, scanMs: QUIET_SCAN_MS, most: QUIET_READS };
  // Nobody asked for this reading, so nobody is told that Bluetooth is off.
  await sensorTurns.take((signal) => readYard({ ...round, signal })).catch(failureOf);
  await syncNow();
}
