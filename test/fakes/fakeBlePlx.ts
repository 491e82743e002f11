import { DeviceEventEmitter, Platform } from 'react-native';

const EVENTS = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];

/** The library's native side reports every error as JSON text. */
const errorText = (errorCode: number) => JSON.stringify({ errorCode, reason: null });
const failure = (errorCode: number) => new Error(errorText(errorCode));

const freshRadio = () => ({
  state: 'PoweredOn',
  /** Manufacturer data in hex, by device id. */
  advertisers: {} as Record<string, string>,
  rssi: -61,
  isConnectable: true as boolean | null,
  connectsWhileScanning: 0,
  scanError: null as number | null,
  /** What the next connects end in. `never` gives no answer. */
  connectFailures: [] as (number | 'never')[],
  discoveryHangs: false,
  scanStarts: [] as number[],
  scan: undefined as ReturnType<typeof setInterval> | undefined,
  connectedId: null as string | null,
  monitor: null as { transactionId: string; end: (error: Error) => void } | null,
});

export const radio = {
  ...freshRadio(),
  reset: () => void Object.assign(radio, freshRadio()),
  changeState: (state: string) =>
    DeviceEventEmitter.emit('StateChangeEvent', (radio.state = state)),
  notify(bytes: Uint8Array) {
    DeviceEventEmitter.emit('ReadEvent', [
      null,
      { value: Buffer.from(bytes).toString('base64') },
      radio.monitor?.transactionId,
    ]);
  },
  dropConnection(id: string) {
    radio.connectedId = null;
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);
    radio.monitor?.end(failure(201));
  },
};

/** Stands in for `NativeModules.BlePlx`, under the real JavaScript of react-native-ble-plx. */
export const fakeBlePlx = {
  ...Object.fromEntries(EVENTS.map((name) => [name, name])),
  addListener() {},
  removeListeners() {},
  createClient() {},
  state: async () => radio.state,
  isDeviceConnected: async (id: string) => radio.connectedId === id,
  servicesForDevice: async () => [],
  stopDeviceScan: async () => void (radio.scan = void clearInterval(radio.scan)),
  cancelTransaction: async () => radio.monitor?.end(failure(2)),

  async startDeviceScan() {
    radio.scanStarts.push(Date.now());
    const sixthIn30s =
      Platform.OS === 'android' &&
      radio.scanStarts.filter((at) => Date.now() - at < 30_000).length > 5;
    radio.scan = setInterval(() => {
      const error = sixthIn30s ? 600 : radio.scanError;
      if (error) return DeviceEventEmitter.emit('ScanEvent', [errorText(error), null]);
      for (const [id, hex] of Object.entries(radio.advertisers)) {
        DeviceEventEmitter.emit('ScanEvent', [
          null,
          {
            id,
            rssi: radio.rssi,
            isConnectable: radio.isConnectable,
            localName: null,
            manufacturerData: Buffer.from(hex, 'hex').toString('base64'),
          },
        ]);
      }
    }, 200);
  },

  async connectToDevice(id: string) {
    if (radio.scan) radio.connectsWhileScanning++;
    const outcome = radio.connectFailures.shift();
    if (outcome === 'never') return new Promise(() => undefined);
    if (outcome === undefined) return { id: (radio.connectedId = id) };
    radio.dropConnection(id);
    throw failure(outcome);
  },

  async cancelDeviceConnection(id: string) {
    if (radio.connectedId !== id) throw failure(205);
    radio.dropConnection(id);
    return { id };
  },

  discoverAllServicesAndCharacteristicsForDevice: (id: string) =>
    new Promise((resolve) => radio.discoveryHangs || resolve({ id })),

  monitorCharacteristicForDevice: (
    _id: string,
    _service: string,
    _characteristic: string,
    transactionId: string,
  ) => new Promise((_, end) => (radio.monitor = { transactionId, end })),
};
