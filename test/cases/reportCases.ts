import type { ApiCases } from './apiCase';

export const reportCases: ApiCases = {};
