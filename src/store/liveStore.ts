import { create } from 'zustand';
import { createFrameRecorder } from '../data/sensor/frameRecorder';
import { listenFor } from '../data/sensor/readYard';
import { streamSensor } from '../data/sensor/streamSensor';
import type { Failure } from '../domain/common/failure';
import type { Vehicle } from '../domain/records/vehicle';
import { SCAN_DURATION_MS, SensorError } from '../services/sensor/sensorLink';
import { tickClock } from './clockStore';
import { currentAccount } from './currentAccount';
import { device } from './device';
import { failureOf } from './failure';
import { pairWith, sensorTurns } from './sensorActions';
import { syncNow, syncSoon } from './syncActions';

/** The connection behind Read now. Its values reach the screen through the vehicle itself. */
export interface LiveState {
  phase: 'idle' | 'connecting' | 'live' | 'unreadable';
  failure: Failure | null;
  /** A charging fault has shown, but has not held long enough to count. */
  checking: boolean;
  surfaceCharge: boolean;
}

const NOT_CONNECTED: LiveState = {
  phase: 'idle',
  failure: null,
  checking: false,
  surfaceCharge: false,
};

export const useLiveStore = create<LiveState>(() => NOT_CONNECTED);

let currentTurn: AbortController | undefined;

export function stopReading(): void {
  currentTurn?.abort();
  currentTurn = undefined;
  useLiveStore.setState(NOT_CONNECTED);
}

export async function readNow(vehicleId: string): Promise<void> {
  const turn = (currentTurn = new AbortController());
  const show = (state: Partial<LiveState>): void => {
    if (turn === currentTurn) useLiveStore.setState({ ...NOT_CONNECTED, ...state });
  };
  show({ phase: 'connecting' });
  try {
    await sensorTurns.take((signal) => streamVehicle(vehicleId, signal, show), turn);
    show({});
  } catch (error) {
    show({ failure: failureOf(error) });
  }
  await syncNow();
}

async function streamVehicle(
  vehicleId: string,
  signal: AbortSignal,
  show: (state: Partial<LiveState>) => void,
): Promise<void> {
  const { replica } = currentAccount();
  const vehicle = replica.vehicle(vehicleId);
  const serial = vehicle.sensor?.id ?? (await pairOnceHeard(vehicle, signal));
  await streamSensor(
    { link: device().sensorLink, serial, signal, record: createFrameRecorder(replica, vehicleId) },
    {
      onReading({ suspect, surfaceCharge }) {
        if (useLiveStore.getState().phase === 'live') {
          syncSoon();
        } else {
          tickClock();
          void syncNow();
        }
        show({ phase: 'live', checking: suspect !== null, surfaceCharge });
      },
      onUnreadable: () => show({ phase: 'unreadable' }),
    },
  );
}

async function pairOnceHeard(vehicle: Vehicle, signal: AbortSignal): Promise<string> {
  const heard = await listenFor({
    link: device().sensorLink,
    vehicles: [vehicle],
    scanMs: SCAN_DURATION_MS,
    signal,
  });
  const [sensor] = heard.values();
  if (!sensor) throw new SensorError('outOfRange');
  await pairWith(vehicle.id, sensor, 'kit');
  return sensor.serial;
}
