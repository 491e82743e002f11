import type { EndpointTable } from './endpoint';

export const REPORT_ENDPOINTS = {} as const satisfies EndpointTable;
