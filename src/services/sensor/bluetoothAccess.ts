import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleErrorCode, State, type BleError, type BleManager } from 'react-native-ble-plx';
import type { SensorProblem } from '../../domain/common/failure';
import { SensorError } from './sensorLink';

const PROBLEM_OF_STATE: Partial<Record<State, SensorProblem>> = {
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [State.Unsupported]: 'unsupported',
};

const PROBLEM_OF_CODE: Partial<Record<BleErrorCode, SensorProblem>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

export function asSensorError(error: unknown, otherwise: SensorProblem): SensorError {
  if (error instanceof SensorError) return error;
  return new SensorError(PROBLEM_OF_CODE[(error as BleError).errorCode] ?? otherwise);
}

const ANDROID_12 = 31;

function androidPermissions(): Permission[] {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= ANDROID_12
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

export async function hasAndroidPermission(): Promise<boolean> {
  const granted = await Promise.all(
    androidPermissions().map((name) => PermissionsAndroid.check(name)),
  );
  return granted.every(Boolean);
}

/** iOS reports Unknown for as long as its own permission prompt is up. */
export const isSettled = (state: State): boolean =>
  state !== State.Unknown && state !== State.Resetting;

/** Asks for permission where that is still open, and waits until the radio's state is known. */
export async function requireBluetooth(manager: BleManager): Promise<void> {
  if (Platform.OS === 'android') {
    const answers = await PermissionsAndroid.requestMultiple(androidPermissions());
    if (Object.values(answers).some((answer) => answer !== 'granted')) {
      throw new SensorError('denied');
    }
  }
  const state = await new Promise<State>((resolve) => {
    const subscription = manager.onStateChange((next) => {
      if (!isSettled(next)) return;
      subscription.remove();
      resolve(next);
    }, true);
  });
  const problem = PROBLEM_OF_STATE[state];
  if (problem) throw new SensorError(problem);
}
