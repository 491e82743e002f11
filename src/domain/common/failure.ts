import type { SensorProblem } from '../sensor/sensor';
import type { RefusalReason } from './refusal';

/** Every way in which something that a user asked for can fail. Each has its own words. */
export type Failure = RefusalReason | SensorProblem | 'offline' | 'storageFull' | 'unexpected';
