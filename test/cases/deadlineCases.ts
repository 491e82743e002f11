import { sampleDeadline } from '../support/samples';
import type { ApiCases } from './apiCase';

export const deadlineCases: ApiCases = {
  routes: [
    ['doneDeadlines', 'members', ({ id }) => ({ params: { id }, querystring: { skip: 0 } })],
    [
      'describePhone',
      'signedIn',
      () => ({ body: { notifies: true, pushToken: 't', onDepotWatch: false } }),
    ],
    ['reportRound', 'signedIn', ({ id }) => ({ body: { everyMinutes: 60, vehicleIds: [id] } })],
  ],
  pages: [
    ['GET /unsubscribe', 'anyone', 400],
    ['POST /unsubscribe', 'anyone', 400],
  ],
  writes: [
    ['reminder.create', 'members', () => sampleDeadline()],
    [
      'reminder.create',
      'members',
      () => sampleDeadline({ customRepeat: { every: 6, unit: 'weeks', from: 'done' } }),
    ],
    ['reminder.create', 'members', ({ ownersDeadline }) => ownersDeadline, 409],
    ['reminder.edit', 'managers', ({ ownersDeadline }) => ownersDeadline],
    ['reminder.edit', 'members', ({ viewersDeadline }) => viewersDeadline],
    ['reminder.complete', 'managers', ({ ownersDeadline }) => ({ id: ownersDeadline.id })],
    ['reminder.complete', 'members', ({ viewersDeadline }) => ({ id: viewersDeadline.id })],
    ['reminder.reopen', 'managers', ({ ownersDeadline }) => ({ id: ownersDeadline.id })],
    ['reminder.reopen', 'members', ({ viewersDeadline }) => ({ id: viewersDeadline.id })],
    ['reminder.delete', 'managers', ({ viewersDeadline }) => ({ id: viewersDeadline.id })],
    [
      'profile.edit',
      'signedIn',
      ({ phones }) => ({
        ...phones.owner.session.profile,
        displayName: 'Impostor',
        notifyPrefs: { lowCharge: false },
        pushToken: 't',
      }),
    ],
  ],
};
