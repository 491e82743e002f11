import { accountCases } from './accountCases';
import { batteryCases } from './batteryCases';
import { deadlineCases } from './deadlineCases';
import { historyCases } from './historyCases';
import { reportCases } from './reportCases';
import { sharingCases } from './sharingCases';
import { vehicleCases } from './vehicleCases';

const topics = [
  accountCases,
  batteryCases,
  deadlineCases,
  historyCases,
  reportCases,
  sharingCases,
  vehicleCases,
];

export const ROUTE_CASES = topics.flatMap(({ routes = [] }) => routes);
export const WRITE_CASES = topics.flatMap(({ writes = [] }) => writes);
export const PAGE_CASES = topics.flatMap(({ pages = [] }) => pages);
