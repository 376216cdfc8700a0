import { authRoutes } from './auth/auth-controller';
import type { HubRoute } from './common/route';
import { healthRoutes } from './health/health-controller';
import { masterRoutes } from './master/master-controller';

/** Every route of the hub. */
export const HUB_ROUTES: HubRoute[] = [...healthRoutes, ...authRoutes, ...masterRoutes];
