import type { EndpointTable } from './endpoint';

export const HISTORY_ENDPOINTS = {} as const satisfies EndpointTable;
