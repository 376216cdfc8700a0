import { uuidSchema, type ResetReason } from '@stammweg/domain';
import { z } from 'zod';
import type { Caller } from '../auth/caller';
import { HubError } from '../common/errors';
import type { ChannelProgress } from './feed-repository';
import { hashContent } from './receipt-repository';
import type { SyncStream } from './stream-repository';

export interface Cursor {
  streamId: string;
  revision: number;
  /** A hash of all that decides what the user may see. */
  accessKey: string;
  /** One element for each of `listReaderChannels`. */
  progress: ChannelProgress[];
}

const counterSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const progressSchema = z
  .string()
  .regex(/^\d{1,15}(:\d{1,15})?$/)
  .transform((text): ChannelProgress => {
    const [position = 0, backlogPosition = 0] = text.split(':').map(Number);
    return { position, backlogPosition };
  });
const cursorPartsSchema = z.tuple([uuidSchema, z.string(), counterSchema, progressSchema], progressSchema);

function encodeProgress({ position, backlogPosition }: ChannelProgress): string {
  return backlogPosition > 0 ? `${position}:${backlogPosition}` : String(position);
}

export function encodeCursor({ streamId, accessKey, revision, progress }: Cursor): string {
  return [streamId, accessKey, revision, ...progress.map(encodeProgress)].join('.');
}

export function decodeCursor(text: string): Cursor {
  const parts = cursorPartsSchema.safeParse(text.split('.')).data;
  if (!parts) {
    throw new HubError('invalidInput', {
      field: 'cursor',
      message: 'cursor: Expected a cursor that the hub issued',
    });
  }
  const [streamId, accessKey, revision, ...progress] = parts;
  return { streamId, accessKey, revision, progress };
}

export function buildAccessKey({ user, partnerOrgIds }: Caller): string {
  return hashContent([user.id, user.orgId, user.roles.toSorted(), user.haulierId, partnerOrgIds]);
}

/** A cursor that is newer than the hub's record of its stream was issued after the backup. */
export function findResetReason(
  cursor: Cursor,
  stream: SyncStream | null,
  caller: Caller,
): ResetReason | null {
  if (!stream || cursor.revision > stream.revision) return 'hubRestored';
  return stream.userId === caller.user.id && cursor.accessKey === buildAccessKey(caller)
    ? null
    : 'accessChanged';
}
