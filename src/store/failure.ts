import { Unreachable } from '../data/api/apiClient';
import { StorageFull } from '../data/storage/accountStorage';
import type { Failure } from '../domain/common/failure';
import { Refusal } from '../domain/common/refusal';
import { SensorError } from '../services/sensor/sensorLink';

export function failureOf(error: unknown): Failure {
  if (error instanceof Refusal) return error.reason;
  if (error instanceof SensorError) return error.problem;
  if (error instanceof Unreachable) return 'offline';
  if (error instanceof StorageFull) return 'storageFull';
  console.error(error);
  return 'unexpected';
}
