import { randomUUID } from 'node:crypto';
import type { Language } from '@stammweg/domain';
import { deleteSignInCodes } from '../auth/sign-in-code-repository';
import { readSnapshot, type Database } from '../common/database';
import type { CommandContext } from '../common/hub-context';
import { cancelMailTo } from '../mail/mail-service';
import { saveMasterData } from '../master/master-save-service';
import { updateOrders } from '../orders/order-write-service';
import { requireUser, runWithLockedUser } from './access-service';
import { anonymiseOrder } from './anonymise-order';
import {
  listLocationsOfForester,
  listOrderIdsNamingUser,
  listPersonalRecords,
  markUserErased,
  type UserRecord,
} from './person-repository';

const ERASED_NAMES: Record<Language, string> = { en: 'Erased user', de: 'Gelöschte Person' };

/** Returns what the hub stores about one user, without credentials and without other people's records. */
export function exportPersonalData(database: Database, email: string): Promise<object> {
  return readSnapshot(database, async (snapshot) => {
    const { passwordHash, ...account } = await requireUser(snapshot, email);
    return {
      exportedAt: new Date().toISOString(),
      account,
      ...(await listPersonalRecords(snapshot, account.id)),
    };
  });
}

function buildErasedUser(user: UserRecord): UserRecord {
  return {
    ...user,
    email: `${randomUUID()}@erased.invalid`,
    name: ERASED_NAMES[user.language],
    phone: '',
    roles: [],
    emailNotifications: false,
    active: false,
  };
}

/**
 * Anonymises the account and the user's records on orders, and returns the number of those orders.
 * The records themselves and issued documents stay, because they are other parties' business records.
 */
export function erasePersonalData({ database, settings }: CommandContext, email: string): Promise<number> {
  return runWithLockedUser(database, email, async (transaction, user) => {
    const erasedUser = buildErasedUser(user);
    const locations = await listLocationsOfForester(transaction, user.id);
    await deleteSignInCodes(transaction, user.id);
    await cancelMailTo(transaction, user.email);
    await saveMasterData(transaction, {
      users: [erasedUser],
      locations: locations.map((location) => ({ ...location, defaultForesterId: null })),
    });
    await markUserErased(transaction, user.id);
    const orderIds = await listOrderIdsNamingUser(transaction, user.id);
    return updateOrders({ transaction, settings }, orderIds, (aggregate) =>
      anonymiseOrder(aggregate, user.id, erasedUser.name),
    );
  });
}
