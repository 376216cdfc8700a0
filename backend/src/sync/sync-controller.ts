import { changesQuerySchema, LIMITS, syncRequestSchema } from '@stammweg/domain';
import type { Response } from 'express';
import { parseInput } from '../common/errors';
import type { HubRoute } from '../common/route';
import { answerLongPoll } from './changes-service';
import { synchroniseDevice } from './sync-service';

/** Resolves when the response has been sent, or the client has disconnected. */
function waitForClose(response: Response): Promise<void> {
  return new Promise((resolve) => response.once('close', resolve));
}

export const syncRoutes: HubRoute[] = [
  {
    method: 'post',
    path: '/sync',
    maxBodyBytes: LIMITS.maxSyncBodyBytes,
    handle: ({ context, caller, request, response }) =>
      synchroniseDevice(context, caller, parseInput(syncRequestSchema, request.body), waitForClose(response)),
  },
  {
    method: 'get',
    path: '/changes',
    isBackground: true,
    handle: ({ context, caller, request, response }) => {
      const query = parseInput(changesQuerySchema, request.query);
      return answerLongPoll(context, caller, query, waitForClose(response));
    },
  },
];
