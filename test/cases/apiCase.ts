import type { EndpointInput, EndpointName } from '../../src/protocol/endpoints';
import type { WriteType } from '../../src/protocol/write';
import type { Stage } from './stage';

/** The widest circle of callers that a call is open to. */
export type Circle = 'anyone' | 'signedIn' | 'members' | 'managers' | 'owner';

/** A sound call, who may make it, and what they get if that is not 200. */
export type RouteCase = {
  [Name in EndpointName]: [
    Name,
    Circle,
    input?: (stage: Stage) => EndpointInput<Name>,
    status?: number,
  ];
}[EndpointName];

export type WriteCase = [WriteType, Circle, data?: (stage: Stage) => object, status?: number];

/** A route that is no JSON endpoint, such as `GET /openapi.json`. */
export type PageCase = [route: string, Circle, status?: number];

/** The access test makes each call as every role, and the odd-request test mutates it. */
export interface ApiCases {
  routes?: RouteCase[];
  writes?: WriteCase[];
  pages?: PageCase[];
}
