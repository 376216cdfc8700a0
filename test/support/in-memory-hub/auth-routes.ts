import { randomUUID } from 'node:crypto';
import { refreshRequestSchema, signInRequestSchema } from '@stammweg/domain';
import { Router } from 'express';
import { SCENARIO_PASSWORD, type ScenarioData } from '../scenario-data';
import { HttpError } from './http-error';
import type { Caller } from './hub-state';

const UNAUTHENTICATED = { code: 'unauthenticated', message: 'Token is missing or invalid', field: null };
const INVALID_CREDENTIALS = {
  code: 'invalidCredentials',
  message: 'email or password is wrong',
  field: null,
};

/** Serves the sign-in routes, and sets `response.locals.caller` for every route mounted after it. */
export function createAuthRouter(data: ScenarioData) {
  let sessions: (Caller & { accessToken: string; refreshToken: string })[] = [];
  const router = Router();

  function createSession({ user, deviceId }: Caller) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    sessions.push({ user, deviceId, ...tokens });
    return { user, ...tokens };
  }

  router.post('/auth/login', (request, response) => {
    const { email, password, deviceId = randomUUID() } = signInRequestSchema.parse(request.body);
    const user = Object.values(data.users).find((candidate) => candidate.email === email);
    if (!user || password !== SCENARIO_PASSWORD) throw new HttpError(401, INVALID_CREDENTIALS);
    response.json(createSession({ user, deviceId }));
  });

  router.post('/auth/refresh', (request, response) => {
    const { refreshToken } = refreshRequestSchema.parse(request.body);
    const session = sessions.find((candidate) => candidate.refreshToken === refreshToken);
    if (!session) throw new HttpError(401, UNAUTHENTICATED);
    response.json(createSession(session));
  });

  router.post('/auth/logout', (request, response) => {
    const { refreshToken } = refreshRequestSchema.parse(request.body);
    sessions = sessions.filter((session) => session.refreshToken !== refreshToken);
    response.status(204).end();
  });

  router.use((request, response, next) => {
    const session = sessions.find(
      ({ accessToken }) => request.headers.authorization === `Bearer ${accessToken}`,
    );
    if (!session) throw new HttpError(401, UNAUTHENTICATED);
    response.locals.caller = session;
    next();
  });

  return router;
}
