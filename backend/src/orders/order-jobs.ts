import { applyAutomaticSteps } from '@stammweg/domain';
import type { JobDefinition } from '../common/jobs';
import { createWriteMetadata, writeOrders } from './order-write-service';

/** A migration queues this for the stored orders on which a new rule makes a step due. */
export const automaticStepsJob: JobDefinition<{ orderId: string }> = {
  name: 'applyAutomaticSteps',
  run: ({ database, settings }, { orderId }) =>
    database.transaction((transaction) =>
      writeOrders({ transaction, settings }, [orderId], (orders) =>
        applyAutomaticSteps(orders, orderId, createWriteMetadata()),
      ),
    ),
};
