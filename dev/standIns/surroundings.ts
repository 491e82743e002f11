import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { NotificationTarget } from '../../src/domain/notifications/notificationTarget';
import type {
  NotificationPermission,
  ScheduledNotification,
} from '../../src/services/notifications/notificationCenter';
import { fakeSensor, type FakeRadio, type FakeSensor } from '../../test/fakes/fakeSensorLink';
import { PHONE_NUMBER } from './addresses';

export function spareSensor(): FakeSensor {
  return fakeSensor(`CL-${crypto.randomUUID().slice(0, 8).toUpperCase()}`, {}, { rssiDbm: -48 });
}

/** The simulated sensors, which all phones in this browser hear. */
export const useAir = create(
  persist(() => ({ sensors: [spareSensor()] }), {
    name: 'workbench/air',
    partialize: ({ sensors }) => ({ sensors: sensors.map(({ recording, ...sensor }) => sensor) }),
  }),
);
// Stores the spare sensor, so that its serial survives a reload.
useAir.setState({});
addEventListener('storage', ({ key }) => key === 'workbench/air' && useAir.persist.rehydrate());

export function changeSensor(serial: string, change: Partial<FakeSensor>): void {
  useAir.setState(({ sensors }) => ({
    sensors: sensors.map((sensor) =>
      sensor.serial === serial ? { ...sensor, ...change } : sensor,
    ),
  }));
}

export function addSensors(added: readonly FakeSensor[]): void {
  const { sensors } = useAir.getState();
  const unknown = added.filter(({ serial }) => !sensors.some((sensor) => sensor.serial === serial));
  if (unknown.length > 0) useAir.setState({ sensors: [...sensors, ...unknown] });
}

export interface PhoneSystem {
  online: boolean;
  radio: FakeRadio;
  permission: NotificationPermission;
  scheduled: ScheduledNotification[];
  /** What was sent or has come due, the newest first. */
  tray: ScheduledNotification[];
  /** A tap that the app has not taken yet. */
  tapped: NotificationTarget | null;
  settingsOpened: number;
  /** The page loads the client, and draws no screen. */
  appClosed: boolean;
  taskScheduled: boolean;
  /** Takes effect at the next launch. */
  textScale: number;
}

/** What a phone's system keeps while the app is closed. */
export const usePhoneSystem = create(
  persist(
    (): PhoneSystem => ({
      online: true,
      radio: 'notAsked',
      permission: 'undecided',
      scheduled: [],
      tray: [],
      tapped: null,
      settingsOpened: 0,
      appClosed: false,
      taskScheduled: false,
      textScale: 1,
    }),
    { name: `workbench/phone-${PHONE_NUMBER}` },
  ),
);

/** Starts the page anew, as the system would start the app's process. */
export function restartWith(change: Partial<PhoneSystem>): void {
  usePhoneSystem.setState(change);
  location.reload();
}

// The browser tests arrange their scenes through these.
Object.assign(globalThis, { surroundings: { air: useAir, system: usePhoneSystem } });
