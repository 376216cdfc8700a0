import { buildOutboxItem, type Change } from '@stammweg/domain';
import type { Caller } from '../auth/caller';
import { HubError } from '../common/errors';
import type { HubContext } from '../common/hub-context';
import { writeBatch } from '../sync/batch-service';
import { createWriteMetadata } from './order-write-service';

/** Replaces the partners that the order is shared with. */
export async function replaceSharedOrganisations(
  { database, settings }: HubContext,
  caller: Caller,
  orderId: string,
  orgIds: string[],
): Promise<void> {
  const addition = { kind: 'shareOrder', orderId, addedOrgIds: orgIds, removedOrgIds: [] } satisfies Change;
  const result = await database.transaction((transaction) =>
    writeBatch({ transaction, settings }, caller, [addition], (batch, orders) => {
      const { sharedWithOrgIds = [], version = 0 } = orders.getOrder(orderId)?.order ?? {};
      const removedOrgIds = sharedWithOrgIds.filter((orgId) => !orgIds.includes(orgId));
      return batch.decideItem(
        buildOutboxItem({ ...addition, removedOrgIds }, { ...createWriteMetadata(), version }),
      );
    }),
  );
  if (result.status === 'rejected') throw HubError.fromRejection(result.reason);
}
