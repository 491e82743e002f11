import type { ApiCases } from './apiCase';

export const reportCases: ApiCases = { pages: [['GET /report?readings=all', 'signedIn']] };
