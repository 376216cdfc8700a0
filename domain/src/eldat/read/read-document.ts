import { z } from 'zod';
import { LIMITS } from '../../model/limits';
import type { Unit } from '../../model/primitives';
import type { DocumentContent } from '../content';
import { deriveUuid } from '../derived-id';
import { ELDAT_MESSAGE_BY_KIND, ELDAT_STATUS_IDS } from '../envelope';
import { readDay, readInstant } from './dates';
import { eldatDocumentSchema, type RawDocument, type RawMessage } from './file-schema';
import { readDeliveryNote, readTransferOrder, readWoodAllocation } from './messages';
import { parseJsonFile } from './parse-json';
import type { ReadNotice } from './piles';
import { EldatReadError } from './read-error';

export interface EldatFile {
  content: DocumentContent;
  /** Null in 1.0.2, which has no ids. */
  processId: string | null;
  /** Derived from the message if the file has none. */
  moduleId: string;
  previousModuleId: string | null;
  /** Whether the file replaces an earlier one, rather than adding to it. */
  isRevision: boolean;
  isCancelled: boolean;
  /** The time of the newest status. */
  issuedAt: string | null;
  /** The plain date from which the sender allows pickup. */
  clearanceDate: string | null;
  notices: ReadNotice[];
}

interface EldatFileSummary {
  message: string;
  piles: {
    number: string | null;
    species: string;
    quantity: number;
    unit: Unit;
    lat: number | null;
    lng: number | null;
  }[];
}

const outlineSchema = z.object({ document: z.looseObject({ eldat: z.record(z.string(), z.unknown()) }) });

function parseDocument(json: unknown): RawDocument {
  const outline = outlineSchema.safeParse(json);
  if (!outline.success) throw new EldatReadError('notEldat');
  const { eldat } = outline.data.document;
  const messageNames = [...new Set(Object.values(ELDAT_MESSAGE_BY_KIND))].filter((name) => eldat[name]);
  if (messageNames.length > 1) throw new EldatReadError('severalMessages', messageNames.join(', '));
  if (messageNames.length === 0 && eldat.clearing) throw new EldatReadError('invoice');
  if (messageNames.length === 0 && eldat.measurement_journal) throw new EldatReadError('measurementProtocol');

  const parsed = eldatDocumentSchema.safeParse(outline.data.document);
  if (!parsed.success) throw new EldatReadError('invalidField', parsed.error.issues[0]?.path.join('.'));
  return parsed.data;
}

function readMessage(
  { wood_allocation, transfer_order, delivery_note }: RawDocument['eldat'],
  notices: Set<ReadNotice>,
): { message: RawMessage; content: DocumentContent } {
  if (wood_allocation)
    return { message: wood_allocation, content: readWoodAllocation(wood_allocation, notices) };
  if (transfer_order) return { message: transfer_order, content: readTransferOrder(transfer_order, notices) };
  if (delivery_note) return { message: delivery_note, content: readDeliveryNote(delivery_note, notices) };
  throw new EldatReadError('notEldat');
}

/** Our own files repeat these ids, so one that is too long for the standard is replaced by its hash. */
function readId(id: string | undefined): string | null {
  if (!id) return null;
  return id.length <= LIMITS.maxReferenceLength ? id : deriveUuid(id);
}

/** Reads an ELDATsmart 1.0.2 or 1.0.3 file by its shape. Throws `EldatReadError` for anything else. */
export function readEldatFile(bytes: Uint8Array): EldatFile {
  const { meta, eldat } = parseDocument(parseJsonFile(bytes));
  const notices = new Set<ReadNotice>();
  const { message, content } = readMessage(eldat, notices);
  if (content.items.length === 0 && content.kind !== 'deliveryNote') throw new EldatReadError('noPiles');

  const statuses = [...message.status, ...message.status_arr]
    .map(({ statusid, creation_datetime }) => ({ id: statusid, at: readInstant(creation_datetime) }))
    .sort((a, b) => (a.at && b.at ? a.at.localeCompare(b.at) : 0));
  const isMarkedAsEdited = meta.status_tech?.code === '200';
  return {
    content,
    processId: readId(meta.process_id),
    moduleId: readId(meta.module_id) ?? deriveUuid(eldat),
    previousModuleId: isMarkedAsEdited ? readId(meta.status_tech?.reference_module_id) : null,
    isRevision: isMarkedAsEdited || statuses.some(({ id }) => id === ELDAT_STATUS_IDS.changed),
    isCancelled: statuses.at(-1)?.id === ELDAT_STATUS_IDS.cancelled,
    issuedAt: statuses.at(-1)?.at ?? null,
    clearanceDate: readDay(eldat.wood_allocation?.delivery_inf?.trans_clearance_date),
    notices: [...notices],
  };
}

/** Returns one row per article on each pile. */
export function summariseEldatFile({ content }: EldatFile): EldatFileSummary {
  return {
    message: ELDAT_MESSAGE_BY_KIND[content.kind],
    piles: content.items.map(({ pileNumber, species, quantity, unit, position }) => ({
      number: pileNumber,
      species,
      quantity,
      unit,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
    })),
  };
}
