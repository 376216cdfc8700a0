import { randomUUID } from 'node:crypto';
import { buildPhotoPath, type Change, type User } from '@stammweg/domain';
import {
  buildFeedback,
  buildFellingDraft,
  buildHarvestReport,
  buildHaulierTarget,
  buildItem,
  buildLoad,
  buildNote,
  buildTransportDraft,
  EXCHANGE_TARGET,
  getDateInDays,
} from '../../test/support/change-builders';
import type { InMemoryHubState } from '../../test/support/in-memory-hub/hub-state';

const EMPTY_JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);

/** Stores an order for each stage of the chain, all planned from today, and returns their ids. */
export function storeOrderFixtures(state: InMemoryHubState) {
  const { data } = state;
  const { client, forester, dispatcher, driverA } = data.users;
  const plannedStart = getDateInDays(0);

  function applyChanges(user: User, ...changes: (Change & { orderId: string })[]) {
    for (const change of changes) {
      const item = buildItem(change, state.findOrder(change.orderId)?.order.version);
      expect(state.applyItems({ user, deviceId: user.id }, [item])).toMatchObject([{ status: 'ok' }]);
    }
  }

  function storeFellingOrder() {
    const draft = buildFellingDraft(data, { plannedStart });
    const { orderId, fields } = draft;
    applyChanges(client, draft, { kind: 'sendFellingOrder', orderId });
    applyChanges(forester, buildFeedback(orderId, fields.lines[0].id), buildNote(orderId));
    return orderId;
  }

  function storeTransport(target = buildHaulierTarget(data.hauliers.a)) {
    const draft = buildTransportDraft(data, { plannedStart });
    applyChanges(dispatcher, draft, { kind: 'dispatchTransport', orderId: draft.orderId, target });
    return draft.orderId;
  }

  function storePhoto(user: User, orderId: string) {
    const photoId = randomUUID();
    applyChanges(user, { kind: 'addPhoto', orderId, photoId, takenAt: new Date().toISOString() });
    state.photos.set(buildPhotoPath(orderId, photoId), EMPTY_JPEG);
    return { orderId, photoId };
  }

  const harvestedId = storeFellingOrder();
  applyChanges(forester, buildHarvestReport(harvestedId));

  const loadingId = storeTransport();
  const load = buildLoad(state.findOrder(loadingId)!.order);
  applyChanges(driverA, { kind: 'acceptAssignment', orderId: loadingId }, load);

  storeTransport(EXCHANGE_TARGET);

  return {
    inProgress: { orderId: storeFellingOrder() },
    harvested: { orderId: harvestedId },
    assigned: { orderId: storeTransport() },
    loading: { orderId: loadingId },
    load: { orderId: loadingId, loadId: load.loadId },
    pilePhoto: storePhoto(forester, harvestedId),
    loadPhoto: storePhoto(driverA, loadingId),
  };
}
