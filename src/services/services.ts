import type { ComponentType } from 'react';
import type { BackgroundScheduler } from './background/backgroundScheduler';
import type { DatePickerProps } from './datePicker/datePicker';
import type { FileExchange } from './files/fileExchange';
import type { Network } from './network/network';
import type { NotificationCenter } from './notifications/notificationCenter';
import type { PushGateway } from './notifications/pushGateway';
import type { Printer } from './printer/printer';
import type { SensorLink } from './sensor/sensorLink';
import type { KeyValueStore } from './storage/keyValueStore';
import type { TokenStore } from './token/tokenStore';

/** What the client needs from the device, with or without a screen. */
export interface ClientServices {
  apiUrl: string;
  network: Network;
  storage: KeyValueStore;
  tokenStore: TokenStore;
  sensorLink: SensorLink;
  push: PushGateway;
  notifications: NotificationCenter;
  scheduler: BackgroundScheduler;
  files: Pick<FileExchange, 'forgetCopies'>;
  /** The phone's language tags, the preferred one first. */
  locales: () => string[];
  /** In hex. */
  sha256: (text: string) => Promise<string>;
  newId: () => string;
  now: () => number;
  /** Milliseconds on a clock that nobody can set. It may stand still while the phone sleeps. */
  steadyNow: () => number;
}

/** Everything that the app needs from the device. The entry point builds it. */
export interface Services extends ClientServices {
  files: FileExchange;
  printer: Printer;
  DatePicker: ComponentType<DatePickerProps>;
  /** Hands an address to the browser, the mail app or the store. */
  openLink: (url: string) => Promise<unknown>;
  /** Gives the system's own dialogs and pickers this theme. */
  setSystemTheme: (scheme: 'dark' | 'light' | 'unspecified') => void;
  openSettings: () => Promise<void>;
}
