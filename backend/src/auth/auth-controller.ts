import { refreshRequestSchema, signInRequestSchema } from '@stammweg/domain';
import { parseInput } from '../common/errors';
import type { HubRoute } from '../common/route';
import { refreshSession, signIn, signOut } from './session-service';

export const authRoutes: HubRoute[] = [
  {
    method: 'post',
    path: '/auth/login',
    isPublic: true,
    handle: ({ context, request }) => signIn(context, parseInput(signInRequestSchema, request.body)),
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
];
