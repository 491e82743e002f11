import type { ComponentType } from 'react';
import type { DatePickerProps } from './datePicker/datePicker';
import type { FileExchange } from './files/fileExchange';
import type { Network } from './network/network';
import type { NotificationCenter } from './notifications/notificationCenter';
import type { PushGateway } from './notifications/pushGateway';
import type { SensorLink } from './sensor/sensorLink';
import type { KeyValueStore } from './storage/keyValueStore';
import type { TokenStore } from './token/tokenStore';

/** Everything that the app needs from the device. The entry point builds it. */
export interface Services {
  apiUrl: string;
  network: Network;
  storage: KeyValueStore;
  tokenStore: TokenStore;
  sensorLink: SensorLink;
  push: PushGateway;
  notifications: NotificationCenter;
  files: FileExchange;
  DatePicker: ComponentType<DatePickerProps>;
  openSettings: () => Promise<void>;
  newId: () => string;
  now: () => number;
}
