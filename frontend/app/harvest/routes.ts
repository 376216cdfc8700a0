import { PendingScreen } from '../navigation/PendingScreen';
import type { AreaRoutes } from '../navigation/types';

export type HarvestStackParams = {
  HarvestReport: { orderId: string };
};

export const harvestRoutes: AreaRoutes<keyof HarvestStackParams> = {
  screens: { HarvestReport: PendingScreen },
  tabs: {},
};
