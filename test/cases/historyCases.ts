import type { ApiCases } from './apiCase';

export const historyCases: ApiCases = {};
