import { hasFractionalPieces, roundQuantity } from '../../lib/quantity';
import { LIMITS } from '../../model/limits';
import { quantitySchema } from '../../model/primitives';
import type { DocumentItem } from '../content';
import { groupBy } from '../group-by';
import type { EldatFile } from '../read/read-document';
import { EldatReadError } from '../read/read-error';

const MAX_ORDERS_PER_FILE = 200;

function hasUsableQuantity(item: DocumentItem): boolean {
  return quantitySchema.safeParse(roundQuantity(item.quantity)).success && !hasFractionalPieces(item);
}

/** Throws `EldatReadError` for a file that can be read, but cannot become orders. */
export function assertImportable({ content }: EldatFile): void {
  const { kind, items, windowStart, windowEnd, completedOn } = content;
  if (kind === 'deliveryNote') throw new EldatReadError('deliveryNote');

  const orderGroups = groupBy(items, (item) => (kind === 'harvestReport' ? item.lotNumber : item));
  if (
    orderGroups.length > MAX_ORDERS_PER_FILE ||
    orderGroups.some(({ length }) => length > LIMITS.maxPilesPerReport)
  ) {
    throw new EldatReadError('tooManyPiles');
  }
  const unusableItem = items.find((item) => !hasUsableQuantity(item));
  if (unusableItem) throw new EldatReadError('unusableQuantity', String(unusableItem.quantity));
  if (items.some(({ pileNumber }) => (pileNumber?.length ?? 0) > LIMITS.maxReferenceLength)) {
    throw new EldatReadError('invalidField', 'wood_id_no');
  }
  if (kind === 'harvestReport' && completedOn === null)
    throw new EldatReadError('invalidField', 'felling_date');
  if (windowStart && windowEnd && windowEnd < windowStart)
    throw new EldatReadError('invalidField', 'validity_period');
}
