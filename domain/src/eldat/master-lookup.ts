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

/** The hub reads these from PostgreSQL, and a device from SQLite. */
export interface DocumentMasterSource {
  listArticles: (codes: string[]) => Promise<Article[]>;
  listLocations: (locationIds: string[]) => Promise<Location[]>;
  listHauliers: (haulierIds: string[]) => Promise<Haulier[]>;
  listOrganisations: (orgIds: string[]) => Promise<Organisation[]>;
  listPeople: (userIds: string[]) => Promise<Person[]>;
}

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
  const hauliers = await source.listHauliers(listDistinctIds(quotations.map(({ haulierId }) => haulierId)));
  const orgIds = [...quotations, ...hauliers].map(({ orgId }) => orgId);
  return {
    getArticle: indexRecords(await source.listArticles(listDistinctIds(articleCodes))),
    getLocation: indexRecords(await source.listLocations(listDistinctIds(locationIds))),
    getHaulier: indexRecords(hauliers),
    getOrganisation: indexRecords(await source.listOrganisations(listDistinctIds(orgIds))),
    getPerson: indexRecords(
      await source.listPeople(listDistinctIds(allFacts.map(({ contactId }) => contactId))),
    ),
  };
}
