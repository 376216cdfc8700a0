import type { AreaRoutes } from '../navigation/types';
import { HarvestReportScreen } from './form/HarvestReportScreen';

export type HarvestStackParams = {
  /** Files the order's report, corrects it, or reopens a rejected one. */
  HarvestReport: { orderId: string };
};

export const harvestRoutes: AreaRoutes<keyof HarvestStackParams> = {
  screens: { HarvestReport: HarvestReportScreen },
  tabs: {},
};
