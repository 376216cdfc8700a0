import { shareRequestSchema, uuidSchema, type ShareRequest } from '@stammweg/domain';
import { z } from 'zod';
import { parseInput } from '../common/errors';
import type { HubRoute } from '../common/route';
import { replaceSharedOrganisations } from './share-service';

const parametersSchema = z.object({ orderId: uuidSchema });

export const shareRoutes: HubRoute[] = [
  {
    method: 'post',
    path: '/orders/:orderId/share',
    async handle({ context, caller, request }): Promise<ShareRequest> {
      const { orderId } = parseInput(parametersSchema, request.params);
      const { orgIds } = parseInput(shareRequestSchema, request.body);
      await replaceSharedOrganisations(context, caller, orderId, orgIds);
      return { orgIds };
    },
  },
];
