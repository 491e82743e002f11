import { freshAddress } from '../support/headlessPhone';
import type { ApiCases } from './apiCase';

export const accountCases: ApiCases = {
  routes: [
    ['requestCode', 'anyone', () => ({ body: { email: freshAddress(), language: 'de' } })],
    [
      'verifyCode',
      'anyone',
      ({ phones }) => ({ body: { email: phones.owner.email, code: '000000' } }),
      400,
    ],
    ['signOut', 'signedIn'],
    ['signOutByHash', 'anyone', () => ({ body: { tokenHash: 'ab'.repeat(32) } })],
    ['signOutOthers', 'signedIn'],
    ['deleteAccount', 'signedIn'],
    ['catalog', 'signedIn', () => ({ querystring: { make: 'Fiat', model: 'Panda', year: 2010 } })],
    ['catalogMakes', 'signedIn'],
    ['catalogModels', 'signedIn', () => ({ querystring: { make: 'Fiat' } })],
  ],
  pages: [
    ['GET /delete-account', 'anyone'],
    ['POST /delete-account', 'anyone', 400],
  ],
};
