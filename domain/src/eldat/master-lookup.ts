import type { DocumentFacts } from '../model/document';
import type { Article, Haulier, Location, Organisation, Person } from '../model/master-data';
import type { OrderAggregate } from '../model/order';
import type { HaulierScoped } from '../model/order-children';
import { listDocumentStates } from './facts';

type QuotedLocation = Pick<Location, 'name' | 'forestDistrict' | 'lat' | 'lng' | 'approachPath' | 'exitPath'>;

export interface DocumentMasterLookup {
  getArticle: (code: string) => Article | undefined;
  getLocation: (locationId: string) => QuotedLocation | undefined;
  getHaulier: (haulierId: string) => Haulier | undefined;
  getOrganisation: (orgId: string) => Organisation | undefined;
  getPerson: (userId: string) => Person | undefined;
}

interface DocumentMasterKeys {
  articleCodes: string[];
  locationIds: string[];
  haulierIds: string[];
  orgIds: string[];
  userIds: string[];
}

interface DocumentMasterRecords {
  articles: Article[];
  locations: Location[];
  hauliers: Haulier[];
  /** Includes those of `hauliers`. */
  organisations: Organisation[];
  people: Person[];
}

/** The hub reads the records from PostgreSQL, and a device from SQLite. */
export type DocumentMasterSource = (keys: DocumentMasterKeys) => Promise<DocumentMasterRecords>;

/** Holds ids of master records that a document of the organisation `orgId` quotes. */
interface MasterQuotation extends HaulierScoped {
  orgId: string;
  facts: Partial<DocumentFacts>;
}

/** Covers every revision of the order, and those that its present state calls for. */
export function listMasterQuotations(aggregate: OrderAggregate): MasterQuotation[] {
  const { orgId } = aggregate.order;
  return [
    ...aggregate.documents.map(({ haulierId, changes }) => ({ orgId, haulierId, facts: changes })),
    ...listDocumentStates(aggregate, null).map(({ haulierId, facts }) => ({ orgId, haulierId, facts })),
  ];
}

function listDistinctIds(ids: readonly (string | null | undefined)[]): string[] {
  return [...new Set(ids)].filter((id) => typeof id === 'string');
}

function indexRecords<Row extends { id: string } | { code: string }>(
  records: Row[],
): (id: string) => Row | undefined {
  const recordsById = new Map(records.map((record) => ['id' in record ? record.id : record.code, record]));
  return (id) => recordsById.get(id);
}

export async function loadDocumentMaster(
  quotations: readonly MasterQuotation[],
  source: DocumentMasterSource,
): Promise<DocumentMasterLookup> {
  const allFacts = quotations.map(({ facts }) => facts);
  const articleCodes = allFacts.flatMap(({ lines = [] }) => lines.map(({ articleCode }) => articleCode));
  const locationIds = allFacts.flatMap(({ locationId, destinationId }) => [locationId, destinationId]);
  const records = await source({
    articleCodes: listDistinctIds(articleCodes),
    locationIds: listDistinctIds(locationIds),
    haulierIds: listDistinctIds(quotations.map(({ haulierId }) => haulierId)),
    orgIds: listDistinctIds(quotations.map(({ orgId }) => orgId)),
    userIds: listDistinctIds(allFacts.map(({ contactId }) => contactId)),
  });
  return {
    getArticle: indexRecords(records.articles),
    getLocation: indexRecords(records.locations),
    getHaulier: indexRecords(records.hauliers),
    getOrganisation: indexRecords(records.organisations),
    getPerson: indexRecords(records.people),
  };
}
