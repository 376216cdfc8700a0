import type { AreaRoutes } from '../navigation/types';
import { DailyFeedbackScreen } from './feedback/DailyFeedbackScreen';
import { FellingOrderFormScreen } from './form/FellingOrderFormScreen';

export type FellingStackParams = {
  /** Edits the order `orderId`, or creates one without it. */
  FellingOrderForm: { orderId?: string } | undefined;
  /** `date` defaults to today. */
  DailyFeedback: { orderId: string; date?: string };
};

export const fellingRoutes: AreaRoutes<keyof FellingStackParams> = {
  screens: { FellingOrderForm: FellingOrderFormScreen, DailyFeedback: DailyFeedbackScreen },
  tabs: {},
};
