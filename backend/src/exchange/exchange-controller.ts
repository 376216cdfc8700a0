import { uuidSchema, type ClaimResponse } from '@stammweg/domain';
import { z } from 'zod';
import { parseInput } from '../common/errors';
import type { HubRoute } from '../common/route';
import { claimPosting, loadExchange } from './exchange-service';

const parametersSchema = z.object({ id: uuidSchema });

export const exchangeRoutes: HubRoute[] = [
  {
    method: 'get',
    path: '/exchange',
    isBackground: true,
    handle: ({ context, caller }) => loadExchange(context.database, caller.user),
  },
  {
    method: 'post',
    path: '/exchange/:id/accept',
    async handle({ context, caller, request }): Promise<ClaimResponse> {
      const { id: orderId } = parseInput(parametersSchema, request.params);
      await claimPosting(context, caller.user, orderId);
      return { orderId };
    },
  },
];
