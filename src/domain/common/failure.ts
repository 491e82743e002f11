import type { RefusalReason } from './refusal';

export type SensorProblem =
  'denied' | 'off' | 'locationOff' | 'unsupported' | 'scanFailed' | 'busy' | 'outOfRange';

/** Every way in which something that a user asked for can fail. Each has its own words. */
export type Failure =
  | RefusalReason
  | SensorProblem
  | 'silent'
  | 'updateServer'
  | 'offline'
  | 'deletionUnconfirmed'
  | 'storageFull'
  | 'unexpected';
