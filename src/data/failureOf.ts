import type { Failure } from '../domain/common/failure';
import { Refusal } from '../domain/common/refusal';
import { SensorError } from '../services/sensor/sensorLink';
import { OlderServer, Unreachable } from './api/apiClient';
import { SensorSilent } from './sensor/sensorConnection';
import { DeletionUnconfirmed } from './session/endings';
import { StorageFull } from './storage/accountStorage';

export function failureOf(error: unknown): Failure {
  if (error instanceof Refusal) return error.reason;
  if (error instanceof SensorError) return error.problem;
  if (error instanceof SensorSilent) return 'silent';
  if (error instanceof OlderServer) return 'updateServer';
  if (error instanceof Unreachable) return 'offline';
  if (error instanceof DeletionUnconfirmed) return 'deletionUnconfirmed';
  if (error instanceof StorageFull) return 'storageFull';
  console.error(error);
  return 'unexpected';
}
