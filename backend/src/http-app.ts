import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import { authenticateCaller } from './auth/session-service';
import { createErrorHandler } from './common/error-handler';
import { HubError } from './common/errors';
import type { HubContext } from './common/hub-context';
import { createJsonBodyReader } from './common/json-body';
import { JsonResponse } from './common/json-response';
import type { Logger } from './common/logger';
import { waitForBatchWindow } from './common/query-batching';
import type { HubRoute } from './common/route';

const CORS_PREFLIGHT_MAX_AGE_SECONDS = 7_200;

function readBearerToken(request: Request): string {
  const token = request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new HubError('unauthenticated');
  return token;
}

function createRouteHandler(context: HubContext, route: HubRoute): RequestHandler {
  const hasJsonBody = route.method === 'post' && !route.isMultipart;
  const readBody = hasJsonBody ? createJsonBodyReader(route.maxBodyBytes) : undefined;

  async function callRoute(request: Request, response: Response): Promise<unknown> {
    if (route.isBackground) await waitForBatchWindow();
    if (route.isPublic) {
      await readBody?.(request, response);
      return route.handle({ context, request, response });
    }
    // Authenticating first keeps anonymous clients from making the hub parse large bodies.
    const caller = await authenticateCaller(context, readBearerToken(request));
    response.locals.userId = caller.user.id;
    // The client has disconnected, and a body parser would wait forever for the stream's events.
    if (request.destroyed) return undefined;
    await readBody?.(request, response);
    return route.handle({ context, request, response, caller });
  }

  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const result = await context.runningRequests.trackHandler(callRoute(request, response));
    if (response.headersSent) return;
    if (result === undefined) return void response.status(204).end();
    await (result instanceof JsonResponse ? result : new JsonResponse(result)).sendTo(request, response);
  };
}

/** Logs the route's pattern, and no URL, header or body: those can hold tokens and users' text. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = Date.now();
    response.on('close', () => {
      const fields = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        userId: response.locals.userId,
        durationMs: Date.now() - startTime,
      };
      logger.info(fields, response.writableEnded ? 'request completed' : 'request aborted');
    });
    next();
  };
}

export function createHttpApp(context: HubContext, routes: HubRoute[]): Express {
  const { allowedOrigins, trustedProxies } = context.settings;
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  // The hub serves no pages, so this policy is both stricter and shorter than the default.
  const directives = { defaultSrc: ["'none'"], frameAncestors: ["'none'"] };
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives } }));
  app.use(
    cors({
      origin: allowedOrigins,
      methods: ['GET', 'POST'],
      exposedHeaders: ['Content-Disposition', 'Retry-After'],
      maxAge: CORS_PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  app.use(compression());
  for (const route of routes) app[route.method](route.path, createRouteHandler(context, route));
  app.use(() => {
    throw new HubError('notFound');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
