import type { ChangeOfKind } from '../../changes/change';
import { LIMITS } from '../../model/limits';
import type { OrderAggregate } from '../../model/order';
import type { Note, Photo } from '../../model/order-children';
import { flagIfLate, recordEvent } from '../aggregate-updates';
import { authoriseFieldWork, requireOrder, type FieldWorkAttribution } from '../authorisation';
import type { ChangeContext } from '../context';
import { RejectionError } from '../rejection';
import { assertUnusedId } from '../validation';

function appendNote(aggregate: OrderAggregate, note: Note): OrderAggregate {
  assertUnusedId(aggregate.notes, note.id, 'noteId');
  return flagIfLate({ ...aggregate, notes: [...aggregate.notes, note] }, note);
}

/** Keeps the text of a status update that can no longer go on the timeline. */
export function appendEventNote(
  aggregate: OrderAggregate,
  text: string | undefined,
  attribution: FieldWorkAttribution,
  { metadata }: ChangeContext,
): OrderAggregate {
  if (!text) return aggregate;
  return appendNote(aggregate, {
    ...attribution,
    id: metadata.id,
    kind: 'comment',
    text,
    createdAt: metadata.createdAt,
  });
}

export function addNote(change: ChangeOfKind<'addNote'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const note: Note = {
    ...authoriseFieldWork(current, 'addNote', context),
    id: change.noteId,
    kind: 'comment',
    text: change.text,
    createdAt: context.metadata.createdAt,
  };
  return [appendNote(current, note)];
}

export function sendStatusUpdate(
  change: ChangeOfKind<'sendStatusUpdate'>,
  context: ChangeContext,
): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const attribution = authoriseFieldWork(current, 'updateStatus', context);
  if (attribution.isLate) return [appendEventNote(current, change.note, attribution, context)];
  return [recordEvent(current, { action: 'updateStatus' }, context, change)];
}

export function addPhoto(change: ChangeOfKind<'addPhoto'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const attribution = authoriseFieldWork(current, 'addPhoto', context);
  assertUnusedId(current.photos, change.photoId, 'photoId');
  if (current.photos.length >= LIMITS.maxPhotosPerOrder) throw new RejectionError('tooManyPhotos');

  const photo: Photo = {
    ...attribution,
    id: change.photoId,
    takenAt: change.takenAt,
    lat: change.position?.lat ?? null,
    lng: change.position?.lng ?? null,
    remotePath: null,
  };
  return [flagIfLate({ ...current, photos: [...current.photos, photo] }, photo)];
}
