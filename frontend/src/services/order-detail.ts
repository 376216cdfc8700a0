import {
  calculatePileBalance,
  calculatePileShortfall,
  isTimberHeldBack,
  listAvailableActions,
  type Article,
  type Haulier,
  type Location,
  type Order,
  type OrderAction,
  type OrderAggregate,
  type Organisation,
  type Person,
  type Pile,
  type PileBalance,
} from '@stammweg/domain';
import { requireUser } from '../db/device-state';
import { findRecord, listRecordsById } from '../db/master-records';
import { listLinkedTransports, listVisibleOrders } from '../db/order-aggregates';
import { findOrderRow, listOrderRows, type OrderListRow } from '../db/order-list';
import type { SqlSession } from '../db/sql-session';
import { listFailedItems, type FailedItem } from './failed-items';

/** A record is null if the order names none, or if the cache was cleared and only the draft is left. */
interface OrderRecords {
  location: Location | null;
  destination: Location | null;
  /** The articles of the lines, feedback and piles, by code. */
  articles: Record<string, Article>;
  haulier: Haulier | null;
  haulierOrganisation: Organisation | null;
  organisation: Organisation | null;
  creator: Person | null;
  forester: Person | null;
}

export interface OrderDetail
  extends OrderRecords, Pick<OrderListRow, 'syncState' | 'isUnread' | 'isDeletable'> {
  aggregate: OrderAggregate;
  availableActions: OrderAction[];
  failedItems: FailedItem[];
  parent: OrderListRow | null;
  source: OrderListRow | null;
  /** The forester has not released the source's timber, or has taken the release back. */
  isSourceHeldBack: boolean;
  /** What the source pile lacks for its transports, if its report was corrected. Otherwise 0. */
  pileShortfall: number;
  children: OrderListRow[];
  linkedTransports: OrderListRow[];
  /** The balances count the transports that the user can see, so they are complete only for the owner. */
  piles: { pile: Pile; balance: PileBalance }[];
}

const OLDEST_FIRST = { sort: { column: 'createdAt', direction: 'asc' } } as const;

async function loadOrderRecords(
  sql: SqlSession,
  { order, lines, report, feedback }: OrderAggregate,
  user: Person,
): Promise<OrderRecords> {
  const formerLines = feedback.flatMap(({ formerLine }) => formerLine ?? []);
  const articleCodes = [...lines, ...formerLines, ...(report?.lines ?? [])].map((line) => line.articleCode);
  const articles = await listRecordsById(sql, 'article', articleCodes);
  const haulier = await findRecord(sql, 'haulier', order.haulierId);
  return {
    location: await findRecord(sql, 'location', order.locationId),
    destination: await findRecord(sql, 'location', order.destinationId),
    articles: Object.fromEntries(articles.map((article) => [article.code, article])),
    haulier,
    haulierOrganisation: await findRecord(sql, 'organisation', haulier?.orgId ?? null),
    organisation: await findRecord(sql, 'organisation', order.orgId),
    creator: order.creatorId === user.id ? user : await findRecord(sql, 'person', order.creatorId),
    forester:
      (await findRecord(sql, 'forester', order.foresterId)) ??
      (await findRecord(sql, 'person', order.foresterId)),
  };
}

async function loadPileShortfall(sql: SqlSession, transport: Order, source: OrderAggregate): Promise<number> {
  const pile = source.report?.lines.find(({ id }) => id === transport.sourcePileId);
  const wasCorrected = source.events.some(({ action }) => action === 'correctReport');
  if (!pile || !wasCorrected) return 0;
  const transports = await listLinkedTransports(sql, [source.order.id]);
  return calculatePileShortfall(calculatePileBalance(source, pile, transports));
}

export async function loadOrderDetail(sql: SqlSession, orderId: string): Promise<OrderDetail | null> {
  const row = await findOrderRow(sql, orderId);
  const [aggregate] = await listVisibleOrders(sql, [orderId]);
  if (!row || !aggregate) return null;

  const user = await requireUser(sql);
  const { order, report } = aggregate;
  const { syncState, isUnread, isDeletable } = row;
  const transports = report ? await listLinkedTransports(sql, [orderId]) : [];
  const [source] = await listVisibleOrders(sql, order.sourceOrderId ? [order.sourceOrderId] : []);
  const isSourceHeldBack = isTimberHeldBack(source);
  return {
    aggregate,
    ...(await loadOrderRecords(sql, aggregate, user)),
    syncState,
    isUnread,
    isDeletable,
    availableActions: listAvailableActions(aggregate, user).filter(
      (action) => !(isDeletable && action === 'cancel') && !(isSourceHeldBack && action === 'post'),
    ),
    failedItems: await listFailedItems(sql, [orderId]),
    parent: await findOrderRow(sql, order.parentOrderId),
    source: await findOrderRow(sql, order.sourceOrderId),
    isSourceHeldBack,
    pileShortfall: source ? await loadPileShortfall(sql, order, source) : 0,
    children: order.isContainer ? await listOrderRows(sql, { parentOrderId: orderId }, OLDEST_FIRST) : [],
    linkedTransports:
      order.type === 'felling' ? await listOrderRows(sql, { sourceOrderId: orderId }, OLDEST_FIRST) : [],
    piles: (report?.lines ?? []).map((pile) => ({
      pile,
      balance: calculatePileBalance(aggregate, pile, transports),
    })),
  };
}
