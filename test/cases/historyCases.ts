import type { ApiCases } from './apiCase';

export const historyCases: ApiCases = {
  routes: [
    [
      'dailyFigures',
      'members',
      ({ id }) => ({ params: { id }, querystring: { utcOffsetMinutes: 60 } }),
    ],
    ['readings', 'members', ({ id }) => ({ params: { id }, querystring: { from: 0 } })],
  ],
};
