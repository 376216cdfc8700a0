import { masterQuerySchema } from '@stammweg/domain';
import { parseInput } from '../common/errors';
import type { HubRoute } from '../common/route';
import { pullMasterData } from './master-pull-service';

export const masterRoutes: HubRoute[] = [
  {
    method: 'get',
    path: '/master',
    handle: ({ context, caller, request }) =>
      pullMasterData(context.database, caller, parseInput(masterQuerySchema, request.query).since),
  },
];
