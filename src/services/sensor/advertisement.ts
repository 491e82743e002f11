import { toByteArray } from 'base64-js';
import maker from '../../../maker.json';

// What the firmware must offer. docs/firmware.md describes it for the sensor's maker.
export const SERVICE_UUID = maker.serviceUuid;
export const FRAME_CHARACTERISTIC_UUID = maker.frameCharacteristicUuid;

/** Offsets in the manufacturer data, which starts with a two-byte company id. */
const IDENTITY_LAYOUT = { serial: 2, firmwareMajor: 6, firmwareMinor: 7, length: 8 } as const;

/** The serial comes from here, since a device's id differs from phone to phone on iOS. */
export function identityIn(
  manufacturerData: string | null,
): { serial: string; firmware: string } | null {
  const bytes = toByteArray(manufacturerData ?? '');
  if (bytes.length < IDENTITY_LAYOUT.length) return null;
  const number = new DataView(bytes.buffer).getUint32(IDENTITY_LAYOUT.serial, true);
  return {
    serial: maker.serialPrefix + number.toString(16).toUpperCase().padStart(8, '0'),
    firmware: `${bytes[IDENTITY_LAYOUT.firmwareMajor]}.${bytes[IDENTITY_LAYOUT.firmwareMinor]}`,
  };
}
