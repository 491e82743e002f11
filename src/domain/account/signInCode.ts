import { MINUTE_MS } from '../common/time';

export const CODE_LIFE_MS = 10 * MINUTE_MS;
export const TRIES_PER_CODE = 5;
