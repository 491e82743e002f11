import { Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import type { NearbySensor } from '../../domain/records/sensor';
import { createListeners } from '../../lib/listeners';
import type { KeyValueStore } from '../storage/keyValueStore';
import { BleConnection } from './bleConnection';
import { hasAndroidPermission, isSettled, requireBluetooth } from './bluetoothAccess';
import type { SensorLink } from './sensorLink';
import { SharedScan } from './sharedScan';

/**
 * iOS tells nothing of Bluetooth without a manager, and creating one prompts, or raises an alert if
 * Bluetooth is off. So this key remembers that it was allowed and on when last seen.
 */
const LAST_SEEN_ON_KEY = 'v1/bluetoothPermitted';

export function createBleSensorLink(storage: KeyValueStore): SensorLink {
  const frames = createListeners<Uint8Array>();
  const drops = createListeners<void>();
  let opened: { manager: BleManager; scan: SharedScan } | undefined;
  let connection: BleConnection | undefined;

  // On first use, since creating the manager is what makes iOS ask for permission.
  function radio(): NonNullable<typeof opened> {
    if (opened) return opened;
    const manager = new BleManager();
    if (Platform.OS === 'ios') manager.onStateChange(remember, true);
    return (opened = { manager, scan: new SharedScan(manager) });
  }

  function remember(state: State): void {
    if (!isSettled(state)) return;
    const stored =
      state === State.PoweredOn
        ? storage.setItem(LAST_SEEN_ON_KEY, 'true')
        : storage.multiRemove([LAST_SEEN_ON_KEY]);
    // A full disk costs only the automatic reading at launch.
    stored.catch(() => undefined);
  }

  return {
    async isPermitted() {
      if (Platform.OS === 'android') return hasAndroidPermission();
      return (await storage.getItem(LAST_SEEN_ON_KEY)) !== null;
    },

    async scan(durationMs, { onFound, signal } = {}) {
      await requireBluetooth(radio().manager);
      const heard = new Map<string, NearbySensor>();
      await radio().scan.listen(durationMs, signal, ({ deviceId, connectable, ...sensor }) => {
        const isNew = !heard.has(sensor.serial);
        heard.set(sensor.serial, sensor);
        if (isNew) onFound?.(sensor);
        return false;
      });
      return [...heard.values()];
    },

    async connect(serial) {
      const previous = connection;
      const next = (connection = new BleConnection(radio().manager, {
        frame: frames.emit,
        drop: drops.emit,
      }));
      await previous?.close();
      await requireBluetooth(radio().manager);
      await next.open(serial, radio().scan);
    },

    disconnect: async () => connection?.close(),
    onFrame: frames.add,
    onDrop: drops.add,
  };
}
