import type { OrderType } from '../model/status';

const ORDER_NUMBER_PREFIX: Record<OrderType, string> = { felling: 'F', transport: 'T' };
const LOAD_CODE_LENGTH = 6;

export function formatOrderNumber(type: OrderType, sequenceValue: number): string {
  return `${ORDER_NUMBER_PREFIX[type]}-${String(sequenceValue).padStart(5, '0')}`;
}

export function formatDeliveryNumber(sequenceValue: number): string {
  return String(sequenceValue).padStart(7, '0');
}

export function getLoadCode(loadId: string): string {
  return loadId.slice(-LOAD_CODE_LENGTH).toUpperCase();
}

/** Builds a delivery note number that needs no hub. An order without a delivery number lends its id. */
export function buildNoteNumber(
  order: { id: string; deliveryNumber: string | null },
  loadId: string,
): string {
  return `${order.deliveryNumber ?? order.id.slice(0, 8).toUpperCase()}-${getLoadCode(loadId)}`;
}

/** Derives the `index`th record id from a change id, so that device and hub produce the same ids. */
export function deriveRecordId(changeId: string, index: number): string {
  const firstGroup = (Number.parseInt(changeId.slice(0, 8), 16) ^ Math.imul(index + 1, 0x9e3779b1)) >>> 0;
  return firstGroup.toString(16).padStart(8, '0') + changeId.slice(8);
}
