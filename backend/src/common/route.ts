import type { Request, Response } from 'express';
import type { Caller } from '../auth/caller';
import type { HubContext } from './hub-context';

interface RouteCall {
  context: HubContext;
  request: Request;
  response: Response;
}

export interface AuthenticatedCall extends RouteCall {
  caller: Caller;
}

interface RouteBase {
  method: 'get' | 'post';
  /** In Express syntax, such as `/exchange/:id/accept`. */
  path: string;
  /** The limit of a JSON body. Defaults to 16 kB. */
  maxBodyBytes?: number;
  /** The handler reads the body itself. */
  isMultipart?: boolean;
  /** It tolerates a short delay, so it starts with the others of its batch window and shares their queries. */
  isBackground?: boolean;
}

interface PublicRoute extends RouteBase {
  isPublic: true;
  handle: (call: RouteCall) => Promise<unknown>;
}

interface AuthenticatedRoute extends RouteBase {
  isPublic?: undefined;
  handle: (call: AuthenticatedCall) => Promise<unknown>;
}

/**
 * A route requires a signed-in user unless it sets `isPublic`. What `handle` returns is sent as JSON, and
 * `undefined` as 204, unless the handler has sent the response itself.
 */
export type HubRoute = PublicRoute | AuthenticatedRoute;
