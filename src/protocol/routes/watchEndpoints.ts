import type { EndpointTable } from './endpoint';

export const WATCH_ENDPOINTS = {} as const satisfies EndpointTable;
