import { authRoutes } from './auth/auth-controller';
import type { HubRoute } from './common/route';
import { deliveryNumberRoutes } from './delivery-numbers/delivery-number-controller';
import { documentRoutes } from './documents/document-controller';
import { exchangeRoutes } from './exchange/exchange-controller';
import { healthRoutes } from './health/health-controller';
import { masterRoutes } from './master/master-controller';
import { shareRoutes } from './orders/share-controller';
import { photoRoutes } from './photos/photo-controller';
import { syncRoutes } from './sync/sync-controller';

/** Every route of the hub. */
export const HUB_ROUTES: HubRoute[] = [
  ...healthRoutes,
  ...authRoutes,
  ...masterRoutes,
  ...syncRoutes,
  ...exchangeRoutes,
  ...deliveryNumberRoutes,
  ...shareRoutes,
  ...photoRoutes,
  ...documentRoutes,
];
