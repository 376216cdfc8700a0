import { HubError } from '../common/errors';
import type { HubRoute } from '../common/route';

export const healthRoutes: HubRoute[] = [
  {
    method: 'get',
    path: '/health',
    isPublic: true,
    async handle({ context }) {
      if (context.shutdownSignal.aborted) throw new HubError('unavailable');
      await context.database.raw('select 1');
      return { status: 'ok' };
    },
  },
];
