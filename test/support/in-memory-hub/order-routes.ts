import { randomUUID } from 'node:crypto';
import {
  buildOutboxItem,
  buildPhotoPath,
  buildPosting,
  canCreateOrders,
  canUseExchange,
  createRejection,
  decideClaim,
  filterOrderForReader,
  PHOTO_FILE_FIELD,
  photoUploadFieldsSchema,
  reservationRequestSchema,
  shareRequestSchema,
  type OrderChange,
} from '@stammweg/domain';
import { Router } from 'express';
import multer from 'multer';
import { convertRejection } from './http-error';
import type { Caller, InMemoryHubState } from './hub-state';

function assertPermitted(isPermitted: boolean) {
  if (!isPermitted) throw convertRejection(createRejection('notPermitted'));
}

export function createOrderRouter(state: InMemoryHubState, switches: { rejectsClaims: boolean }) {
  const router = Router();

  function applyChange(caller: Caller, change: OrderChange, id: string = randomUUID(), baseVersion?: number) {
    const version = baseVersion ?? state.findOrder(change.orderId)?.order.version ?? 0;
    const item = buildOutboxItem(change, { id, version, createdAt: new Date().toISOString() });
    const [result] = state.applyItems(caller, [item]);
    if (result.status === 'rejected') throw convertRejection(result.reason);
  }

  router.get('/exchange', (_request, response) => {
    assertPermitted(canUseExchange(response.locals.caller.user));
    const postings = state
      .listOrders()
      .filter(({ order }) => order.onExchange)
      .map(({ order }) => buildPosting(order, state.locations.get(order.locationId)!));
    response.json({ stamp: state.getCursor(), postings });
  });

  router.post('/exchange/:orderId/accept', (request, response) => {
    if (switches.rejectsClaims) throw convertRejection(createRejection('alreadyTaken'));
    const { orderId } = request.params;
    const metadata = { id: randomUUID(), createdAt: new Date().toISOString() };
    const decision = decideClaim(state.findOrder(orderId), response.locals.caller.user, metadata);
    if (decision.outcome === 'rejected') throw convertRejection(decision.rejection);
    if (decision.outcome === 'claimed') state.storeOrder(decision.aggregate);
    response.json({ orderId });
  });

  router.post('/delivery-numbers/reserve', (request, response) => {
    assertPermitted(canCreateOrders(response.locals.caller.user));
    const { id, count } = reservationRequestSchema.parse(request.body);
    response.json({ deliveryNumbers: state.reserveNumbers(response.locals.caller, count, id) });
  });

  router.post('/orders/:orderId/share', (request, response) => {
    const { orderId } = request.params;
    const { orgIds } = shareRequestSchema.parse(request.body);
    const currentOrgIds = state.findOrder(orderId)?.order.sharedWithOrgIds ?? [];
    const removedOrgIds = currentOrgIds.filter((orgId) => !orgIds.includes(orgId));
    applyChange(response.locals.caller, { kind: 'shareOrder', orderId, addedOrgIds: orgIds, removedOrgIds });
    response.json({ orgIds });
  });

  router.post('/photos', multer().single(PHOTO_FILE_FIELD), (request, response) => {
    const {
      id: photoId = randomUUID(),
      orderId,
      takenAt,
      lat,
      lng,
      version,
    } = photoUploadFieldsSchema.parse({ ...request.body });
    const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
    applyChange(
      response.locals.caller,
      { kind: 'addPhoto', orderId, photoId, takenAt, position },
      photoId,
      version,
    );

    const remotePath = buildPhotoPath(orderId, photoId);
    const aggregate = state.findOrder(orderId)!;
    const photos = aggregate.photos.map((photo) => (photo.id === photoId ? { ...photo, remotePath } : photo));
    state.storeOrder({ ...aggregate, photos });
    state.photos.set(remotePath, request.file!.buffer);
    response.json({ remotePath });
  });

  router.get('/orders/:orderId/photos/:photoId', (request, response) => {
    const { orderId, photoId } = request.params;
    const aggregate = state.findOrder(orderId);
    const visiblePhotos = aggregate && filterOrderForReader(aggregate, response.locals.caller.user)?.photos;
    if (!visiblePhotos?.some(({ id }) => id === photoId))
      throw convertRejection(createRejection('orderNotFound'));
    response.type('jpeg').send(state.photos.get(buildPhotoPath(orderId, photoId)));
  });

  return router;
}
