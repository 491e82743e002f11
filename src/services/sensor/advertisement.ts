import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import type { Device } from 'react-native-ble-plx';
import maker from '../../../maker.json';
import type { NearbySensor } from '../../domain/records/sensor';

// What the firmware must offer. docs/firmware.md describes it for the sensor's maker.
export const SERVICE_UUID = maker.serviceUuid;
export const FRAME_CHARACTERISTIC_UUID = maker.frameCharacteristicUuid;

/** Offsets in the manufacturer data, which starts with a two-byte company id. */
const IDENTITY_LAYOUT = { serial: 2, firmwareMajor: 6, firmwareMinor: 7, length: 8 } as const;

const WEAKEST_DBM = -100;
const ANDROID_8 = 26;

export interface Advertiser extends NearbySensor {
  deviceId: string;
  /** False while another phone is connected, and null where the system cannot tell. */
  connectable: boolean | null;
}

/** The serial comes from the advertisement, since a device's id differs from phone to phone on iOS. */
export function advertiserOf({
  id,
  rssi,
  manufacturerData,
  isConnectable,
}: Device): Advertiser | null {
  const bytes = toByteArray(manufacturerData ?? '');
  if (bytes.length < IDENTITY_LAYOUT.length) return null;
  const number = new DataView(bytes.buffer).getUint32(IDENTITY_LAYOUT.serial, true);
  return {
    serial: maker.serialPrefix + number.toString(16).toUpperCase().padStart(8, '0'),
    firmware: `${bytes[IDENTITY_LAYOUT.firmwareMajor]}.${bytes[IDENTITY_LAYOUT.firmwareMinor]}`,
    deviceId: id,
    // iOS gives 127 for a strength that it could not measure.
    rssiDbm: rssi !== null && rssi < 0 ? rssi : WEAKEST_DBM,
    // Before Android 8 the library reports false for every device.
    connectable: Platform.OS === 'android' && Platform.Version < ANDROID_8 ? null : isConnectable,
  };
}
