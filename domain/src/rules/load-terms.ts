import type { Order, OrderAggregate } from '../model/order';

type LoadTerms = Pick<Order, 'locationId' | 'destinationId' | 'articleCode'>;

/**
 * Returns the terms that a driver worked to, which an amendment may have replaced while they were offline.
 * A reported term counts only if a freight order of `haulierId` stated it, because the delivery note
 * discloses the record that it names.
 */
export function resolveLoadTerms(
  { order, documents }: OrderAggregate,
  haulierId: string | null,
  reportedTerms: Partial<LoadTerms>,
): LoadTerms {
  const issuedTerms = documents
    .filter((revision) => revision.kind === 'freightOrder' && revision.haulierId === haulierId)
    .map(({ changes }) => ({ ...changes, articleCode: changes.lines?.[0]?.articleCode }));

  function findIssuedTerm(name: keyof LoadTerms): string | null | undefined {
    const reportedTerm = reportedTerms[name];
    return issuedTerms.some((terms) => terms[name] === reportedTerm) ? reportedTerm : undefined;
  }

  return {
    locationId: findIssuedTerm('locationId') ?? order.locationId,
    destinationId: findIssuedTerm('destinationId') ?? order.destinationId,
    articleCode: findIssuedTerm('articleCode') ?? order.articleCode,
  };
}

/** Returns the sites and destinations that the order's loads name, and the order itself no longer does. */
export function listFormerLocationIds({ order, loads }: OrderAggregate): string[] {
  return loads
    .flatMap(({ locationId, destinationId }) => [locationId, destinationId])
    .filter((id) => typeof id === 'string')
    .filter((id) => id !== order.locationId && id !== order.destinationId);
}
