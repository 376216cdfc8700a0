import { PendingScreen } from '../navigation/PendingScreen';
import type { AreaRoutes } from '../navigation/types';

export type FellingStackParams = {
  /** Edits the order `orderId`, or creates one without it. */
  FellingOrderForm: { orderId?: string } | undefined;
  DailyFeedback: { orderId: string };
};

export const fellingRoutes: AreaRoutes<keyof FellingStackParams> = {
  screens: { FellingOrderForm: PendingScreen, DailyFeedback: PendingScreen },
  tabs: {},
};
