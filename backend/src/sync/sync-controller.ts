import { changesQuerySchema, LIMITS, syncRequestSchema } from '@stammweg/domain';
import { parseInput } from '../common/errors';
import type { HubRoute } from '../common/route';
import { answerLongPoll } from './changes-service';
import { synchroniseDevice } from './sync-service';

export const syncRoutes: HubRoute[] = [
  {
    method: 'post',
    path: '/sync',
    maxBodyBytes: LIMITS.maxSyncBodyBytes,
    handle: ({ context, caller, request }) =>
      synchroniseDevice(context, caller, parseInput(syncRequestSchema, request.body)),
  },
  {
    method: 'get',
    path: '/changes',
    isBackground: true,
    handle: ({ context, caller, request, response }) => {
      const query = parseInput(changesQuerySchema, request.query);
      const disconnected = new Promise<void>((resolve) => response.once('close', resolve));
      return answerLongPoll(context, caller, query, disconnected);
    },
  },
];
