import { reservationRequestSchema, type ReservationResponse } from '@stammweg/domain';
import { parseInput } from '../common/errors';
import type { HubRoute } from '../common/route';
import { reserveDeliveryNumbers } from './delivery-number-service';

export const deliveryNumberRoutes: HubRoute[] = [
  {
    method: 'post',
    path: '/delivery-numbers/reserve',
    async handle({ context, caller, request }): Promise<ReservationResponse> {
      const reservation = parseInput(reservationRequestSchema, request.body);
      return { deliveryNumbers: await reserveDeliveryNumbers(context.database, caller, reservation) };
    },
  },
];
