import { z } from 'zod';
import { codeSchema } from '../../domain/account/signInCode';
import { emailSchema } from '../../domain/common/fields';
import { languageCodeSchema, profileSchema } from '../../domain/records/profile';
import { done, type EndpointTable } from './endpoint';

export const ACCOUNT_ENDPOINTS = {
  requestCode: {
    method: 'POST',
    url: '/auth/request',
    summary: 'Mail a sign-in code',
    open: true,
    body: z.object({ email: emailSchema, language: languageCodeSchema.optional() }),
    reply: done.extend({ longCode: z.boolean().optional() }),
  },
  verifyCode: {
    method: 'POST',
    url: '/auth/verify',
    summary: 'Trade a code for a session, creating the profile if there is none',
    open: true,
    body: z.object({ email: emailSchema, code: codeSchema }),
    reply: z.object({ token: z.string(), profile: profileSchema }),
  },
  signOut: {
    method: 'DELETE',
    url: '/auth/session',
    summary: 'End this session',
    reply: done,
  },
  signOutByHash: {
    method: 'POST',
    url: '/auth/sign-out',
    summary:
      "End a session by its token's SHA-256, for a phone that has already forgotten the token",
    open: true,
    body: z.object({ tokenHash: z.hash('sha256') }),
    reply: done,
  },
  signOutOthers: {
    method: 'DELETE',
    url: '/auth/other-sessions',
    summary: "End the account's other sessions",
    reply: done,
  },
  deleteAccount: {
    method: 'DELETE',
    url: '/account',
    summary: 'Erase the account and all that it owns',
    reply: done,
  },
} as const satisfies EndpointTable;
