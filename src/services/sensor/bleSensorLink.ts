import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import type { NearbySensor } from '../../domain/records/sensor';
import { createListeners } from '../../lib/listeners';
import type { KeyValueStore } from '../storage/keyValueStore';
import { BleConnection } from './bleConnection';
import { hasAndroidPermission, requireBluetooth } from './bluetoothAccess';
import type { SensorLink } from './sensorLink';
import { SharedScan } from './sharedScan';

/** iOS cannot be asked about permission without prompting, so the first success is remembered. */
const ONCE_PERMITTED_KEY = 'v1/bluetoothPermitted';

export function createBleSensorLink(storage: KeyValueStore): SensorLink {
  const frames = createListeners<Uint8Array>();
  const drops = createListeners<void>();
  let opened: { manager: BleManager; scan: SharedScan } | undefined;
  let connection: BleConnection | undefined;

  // On first use, since creating the manager is what makes iOS ask for permission.
  function radio(): NonNullable<typeof opened> {
    if (opened) return opened;
    const manager = new BleManager();
    return (opened = { manager, scan: new SharedScan(manager) });
  }

  async function switchOn(): Promise<void> {
    await requireBluetooth(radio().manager);
    // A full disk costs only the automatic reading at launch.
    await storage.setItem(ONCE_PERMITTED_KEY, 'true').catch(() => undefined);
  }

  return {
    async isPermitted() {
      if (Platform.OS === 'android') return hasAndroidPermission();
      return (await storage.getItem(ONCE_PERMITTED_KEY)) !== null;
    },

    async scan(durationMs, { onFound, signal } = {}) {
      await switchOn();
      const heard = new Map<string, NearbySensor>();
      await radio().scan.listen(durationMs, signal, ({ deviceId, ...sensor }) => {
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
      await switchOn();
      await next.open(serial, radio().scan);
    },

    disconnect: async () => connection?.close(),
    onFrame: frames.add,
    onDrop: drops.add,
  };
}
