import { z } from 'zod';

export const SENSOR_KINDS = ['kit', 'integrated'] as const;
export type SensorKind = (typeof SENSOR_KINDS)[number];

export const sensorSchema = z.object({
  /** The serial number, in upper case. */
  id: z.string(),
  kind: z.enum(SENSOR_KINDS),
  firmware: z.string(),
  pairedAt: z.number(),
});

export interface NearbySensor {
  /** In upper case. */
  serial: string;
  rssiDbm: number;
  firmware: string;
}
