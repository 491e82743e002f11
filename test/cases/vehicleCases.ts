import { BLANK_VEHICLE_FIELDS } from '../../src/domain/records/vehicleFields';
import type { ApiCases } from './apiCase';

export const vehicleCases: ApiCases = {
  pages: [['GET /openapi.json', 'anyone']],
  routes: [
    ['health', 'anyone'],
    [
      'sync',
      'signedIn',
      ({ id, cursor }) => ({
        body: {
          cursor,
          sentAt: new Date().toISOString(),
          pageScale: 1,
          writes: [{ id: 'a' }],
          newerWrites: [{ id: 'b', needs: 2 }],
          history: [{ vehicleId: id, fromVersion: 0 }],
        },
      }),
    ],
    ['olderAlerts', 'members', ({ id }) => ({ params: { id }, querystring: { until: 1 } })],
    [
      'pairSensor',
      'managers',
      ({ id, serial }) => ({
        body: { vehicleId: id, serial, kind: 'integrated', firmware: '1.0', move: true },
      }),
    ],
    ['unpairSensor', 'managers', ({ id }) => ({ params: { id } })],
  ],
  writes: [
    [
      'vehicle.create',
      'managers',
      () => ({ ...BLANK_VEHICLE_FIELDS, name: 'Mine now', type: 'car' }),
      409,
    ],
    ['vehicle.edit', 'managers', () => ({ ...BLANK_VEHICLE_FIELDS, name: 'Renamed' })],
    ['vehicle.delete', 'owner'],
  ],
};
