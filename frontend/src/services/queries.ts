import { listAvailableDeliveryNumbers, type OrderStatus } from '@stammweg/domain';
import { assertNotAborted } from '../api/idle-timeout';
import { listAlerts } from '../db/alerts';
import { listUnusedDeliveryNumbers } from '../db/delivery-numbers';
import { readState, requireUser } from '../db/device-state';
import type { LocalDatabase } from '../db/local-database';
import { findRecord, listAllRecords, listRecordsById, listSelectableRecords } from '../db/master-records';
import { listVisibleOrders } from '../db/order-aggregates';
import { countOrders, countOrdersByColumn, countOrdersByFacet, listOrderTotals } from '../db/order-counts';
import type { OrderFilter } from '../db/order-filter';
import { listOrderRows } from '../db/order-list';
import { searchOrders } from '../db/order-search';
import { listOrderSummaries } from '../db/order-summaries';
import { listPileTotals, listReadyPiles } from '../db/pile-rows';
import { readReportDraft } from '../db/report-drafts';
import type { SqlSession } from '../db/sql-session';
import { findTransportSuggestion } from '../db/transport-suggestion';
import {
  listDocumentRecipients,
  loadDraftDocument,
  loadImportPlan,
  loadOrderDocuments,
} from './document-queries';
import { readCachedExchange } from './exchange-service';
import { listFailedItems } from './failed-items';
import { loadOrderDetail } from './order-detail';
import { listOrderPhotos } from './photo-service';

const OPEN_JOB_STATUSES: readonly OrderStatus[] = ['assigned', 'accepted', 'loading', 'inTransit'];

const QUERY_FUNCTIONS = {
  listOrderRows,
  listOrderSummaries,
  searchOrders,
  listVisibleOrders,
  countOrders,
  countOrdersByFacet,
  listOrderTotals,
  loadOrderDetail,
  findTransportSuggestion,
  listReadyPiles,
  listPileTotals,
  listOrderPhotos,
  listFailedItems,
  readCachedExchange,
  readReportDraft,
  loadOrderDocuments,
  loadDraftDocument,
  listDocumentRecipients,
  loadImportPlan,
  countOrdersByLocation: (sql: SqlSession, filter: OrderFilter) =>
    countOrdersByColumn(sql, 'location_id', filter),
  countOpenJobs: (sql: SqlSession) => countOrdersByColumn(sql, 'haulier_id', { statuses: OPEN_JOB_STATUSES }),
  listAlerts: async (sql: SqlSession) => listAlerts(sql, (await requireUser(sql)).id),
  listDeliveryNumbers: async (sql: SqlSession, now: Date) => {
    const pool = await listUnusedDeliveryNumbers(sql, (await requireUser(sql)).orgId);
    return listAvailableDeliveryNumbers(pool, now.toISOString());
  },
  listLocations: (sql: SqlSession) => listSelectableRecords(sql, 'location'),
  listMapLocations: async (sql: SqlSession) =>
    (await listAllRecords(sql, 'location')).filter(({ active }) => active),
  findLocation: (sql: SqlSession, locationId: string | null) => findRecord(sql, 'location', locationId),
  listArticles: (sql: SqlSession) => listSelectableRecords(sql, 'article'),
  listHauliers: (sql: SqlSession) => listSelectableRecords(sql, 'haulier'),
  listForesters: (sql: SqlSession) => listSelectableRecords(sql, 'forester'),
  listOrganisations: (sql: SqlSession) => listAllRecords(sql, 'organisation'),
  findOwnOrganisation: async (sql: SqlSession) =>
    findRecord(sql, 'organisation', (await requireUser(sql)).orgId),
  listPartners: async (sql: SqlSession) => {
    const partners = await listRecordsById(
      sql,
      'organisation',
      (await readState(sql, 'partnerOrgIds')) ?? [],
    );
    return partners.filter(({ active }) => active);
  },
};

type QueryFunction = (sql: SqlSession, ...parameters: never[]) => Promise<unknown>;
type BoundQuery<Query> = Query extends (sql: SqlSession, ...parameters: infer Parameters) => infer Result
  ? (...parameters: Parameters) => Result
  : never;

/** The functions of `QUERY_FUNCTIONS` without their `sql` parameter. */
export type Queries = { [Name in keyof typeof QUERY_FUNCTIONS]: BoundQuery<(typeof QUERY_FUNCTIONS)[Name]> };

/**
 * Each query runs as one task of the database queue, so it reads one consistent state.
 * A query that is still waiting in the queue when `signal` is aborted rejects without running.
 */
export function createQueries(database: LocalDatabase, signal?: AbortSignal): Queries {
  const boundQueries = Object.entries<QueryFunction>(QUERY_FUNCTIONS).map(([name, runQuery]) => [
    name,
    (...parameters: never[]) =>
      database.read((sql) => {
        assertNotAborted(signal);
        return runQuery(sql, ...parameters);
      }),
  ]);
  return Object.fromEntries(boundQueries) as Queries;
}
