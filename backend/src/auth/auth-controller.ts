import {
  codeRequestSchema,
  passwordChangeRequestSchema,
  preferencesRequestSchema,
  redeemCodeRequestSchema,
  refreshRequestSchema,
  signInRequestSchema,
} from '@stammweg/domain';
import type { Request } from 'express';
import { parseInput } from '../common/errors';
import type { HubRoute } from '../common/route';
import { changePassword, savePreferences } from './account-service';
import { refreshSession, signIn, signOut } from './session-service';
import { redeemCode, requestResetCode } from './sign-in-code-service';

/** `request.ip` is undefined once the client has disconnected. */
function getClientAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}

export const authRoutes: HubRoute[] = [
  {
    method: 'post',
    path: '/auth/login',
    isPublic: true,
    handle: ({ context, request }) =>
      signIn(context, parseInput(signInRequestSchema, request.body), getClientAddress(request)),
  },
  {
    method: 'post',
    path: '/auth/refresh',
    isPublic: true,
    handle: ({ context, request }) =>
      refreshSession(context, parseInput(refreshRequestSchema, request.body).refreshToken),
  },
  {
    method: 'post',
    path: '/auth/logout',
    isPublic: true,
    handle: ({ context, request }) =>
      signOut(context, parseInput(refreshRequestSchema, request.body).refreshToken),
  },
  {
    method: 'post',
    path: '/auth/request-code',
    isPublic: true,
    handle({ context, request }) {
      const { email } = parseInput(codeRequestSchema, request.body);
      return requestResetCode(context.database, email, getClientAddress(request));
    },
  },
  {
    method: 'post',
    path: '/auth/redeem-code',
    isPublic: true,
    handle: ({ context, request }) =>
      redeemCode(context, parseInput(redeemCodeRequestSchema, request.body), getClientAddress(request)),
  },
  {
    method: 'post',
    path: '/account/password',
    handle({ context, caller, request }) {
      const change = parseInput(passwordChangeRequestSchema, request.body);
      return changePassword(context.database, caller, change, getClientAddress(request));
    },
  },
  {
    method: 'post',
    path: '/account/preferences',
    handle: ({ context, caller, request }) =>
      savePreferences(context.database, caller.user, parseInput(preferencesRequestSchema, request.body)),
  },
];
