import { z } from 'zod';
import { idSchema, serialSchema, textSchema } from '../../domain/common/fields';
import { SENSOR_KINDS } from '../../domain/records/sensor';
import { done, vehicleParams, type EndpointTable } from './endpoint';

export const SENSOR_ENDPOINTS = {
  pairSensor: {
    method: 'POST',
    url: '/sensors/pair',
    summary: "Pair a sensor; `move` takes it from another of the account's vehicles",
    body: z.object({
      vehicleId: idSchema,
      serial: serialSchema,
      kind: z.enum(SENSOR_KINDS),
      firmware: textSchema(0, 32).optional(),
      move: z.boolean().optional(),
    }),
    reply: done,
  },
  unpairSensor: {
    method: 'DELETE',
    url: '/vehicles/:id/sensor',
    summary: 'Unpair the sensor and free its serial',
    params: vehicleParams,
    reply: done,
  },
} as const satisfies EndpointTable;
