import type { Change, OrderFields, TransportTarget } from '@stammweg/domain';

type ReferenceKind = 'articleCodes' | 'locationIds' | 'foresterIds' | 'haulierIds' | 'deliveryNumbers';
type ChangeReferences = Partial<Record<ReferenceKind, (string | null | undefined)[]>>;

function getFieldReferences(fields: Partial<OrderFields>): ChangeReferences {
  return {
    articleCodes: fields.lines?.map((line) => line.articleCode),
    locationIds: [fields.locationId, fields.destinationId],
    foresterIds: [fields.foresterId],
  };
}

function getHaulierId(target: TransportTarget | null): string | null {
  return target?.type === 'haulier' ? target.haulierId : null;
}

function getChangeReferences(change: Change): ChangeReferences {
  switch (change.kind) {
    case 'createOrder':
      return { ...getFieldReferences(change.fields), deliveryNumbers: [change.deliveryNumber] };
    case 'amendOrder':
      return getFieldReferences(change.fields);
    case 'dispatchTransport':
      return { haulierIds: [getHaulierId(change.target)], deliveryNumbers: [change.deliveryNumber] };
    case 'splitOrder':
      return {
        haulierIds: change.parts.map((part) => getHaulierId(part.target)),
        deliveryNumbers: change.parts.map((part) => part.deliveryNumber),
      };
    case 'saveHarvestReport':
      return { articleCodes: change.report.lines.map((pile) => pile.articleCode) };
    case 'importHarvestReport':
      return {
        articleCodes: change.report.lines.map((pile) => pile.articleCode),
        locationIds: [change.locationId],
      };
    case 'createLocation':
      return { locationIds: [change.locationId], foresterIds: [change.fields.defaultForesterId] };
    case 'saveRoutes':
      return { locationIds: [change.locationId] };
    default:
      return {};
  }
}

/** Returns the distinct keys of the master records that `changes` name. */
export function listChangeReferences(changes: readonly Change[], kind: ReferenceKind): string[] {
  const keys = changes.flatMap((change) => getChangeReferences(change)[kind] ?? []);
  return [...new Set(keys)].filter((key) => typeof key === 'string');
}
