import type { Change, ChangeOfKind, Order } from '@stammweg/domain';

function assignPartNumbers(
  change: ChangeOfKind<'splitOrder'>,
  parent: Order,
  availableValues: readonly string[],
): Change {
  const chosenValues = change.parts.map((part) => part.deliveryNumber);
  const remainingValues = availableValues.filter((value) => !chosenValues.includes(value));
  const parts = change.parts.map((part, index) => {
    const keepsParentNumber = index === 0 && parent.deliveryNumber !== null;
    if (keepsParentNumber || part.deliveryNumber !== null) return part;
    return { ...part, deliveryNumber: remainingValues.shift() ?? null };
  });
  return { ...change, parts };
}

/** Fills in numbers from `availableValues` (oldest first) where the caller chose none. `order` is the change's order. */
export function assignDeliveryNumbers(
  change: Change,
  order: Order | undefined,
  availableValues: readonly string[],
): Change {
  if (change.kind === 'splitOrder' && order?.type === 'transport')
    return assignPartNumbers(change, order, availableValues);
  const isNewTransport = change.kind === 'createOrder' && change.type === 'transport' && !change.copiedFromId;
  const isSentWithoutNumber = change.kind === 'dispatchTransport' && order?.deliveryNumber === null;
  if (!isNewTransport && !isSentWithoutNumber) return change;
  return { ...change, deliveryNumber: change.deliveryNumber ?? availableValues[0] };
}

/** Leaves the numbering to the hub. */
export function removeDeliveryNumbers(change: Change): Change {
  if (change.kind === 'splitOrder') {
    return { ...change, parts: change.parts.map((part) => ({ ...part, deliveryNumber: null })) };
  }
  return 'deliveryNumber' in change ? { ...change, deliveryNumber: undefined } : change;
}
