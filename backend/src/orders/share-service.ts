import { buildOutboxItem, type Change } from '@stammweg/domain';
import type { Caller } from '../auth/caller';
import { HubError } from '../common/errors';
import type { HubContext } from '../common/hub-context';
import { writeBatches } from '../sync/batch-service';
import { createWriteMetadata } from './order-write-service';

/** Replaces the partners that the order is shared with. */
export async function replaceSharedOrganisations(
  { database, settings }: HubContext,
  caller: Caller,
  orderId: string,
  orgIds: string[],
): Promise<void> {
  const addition = { kind: 'shareOrder', orderId, addedOrgIds: orgIds, removedOrgIds: [] } satisfies Change;
  await database.transaction((transaction) =>
    writeBatches({ transaction, settings }, [{ caller, changes: [addition] }], ({ batch, orders }) => {
      const { sharedWithOrgIds = [], version = 0 } = orders.getOrder(orderId)?.order ?? {};
      const removedOrgIds = sharedWithOrgIds.filter((orgId) => !orgIds.includes(orgId));
      const result = batch.decideItem(
        buildOutboxItem({ ...addition, removedOrgIds }, { ...createWriteMetadata(), version }),
      );
      if (result.status === 'rejected') throw HubError.fromRejection(result.reason);
    }),
  );
}
