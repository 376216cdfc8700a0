import { RETURN_ACTIONS, UNFINISHED_STATUSES, type Role } from '@stammweg/domain';
import { ORDER_TYPE_APPEARANCE, STATUS_APPEARANCE, type Appearance } from '../../constants';
import type { OrderFilter } from '../../src/db/order-filter';
import { ATTENTION_APPEARANCE, FLAGGED_ORDERS } from '../dispatch/attention';
import { buildQueueFilter, QUEUE_APPEARANCE } from '../dispatch/board/queues';

/** Every list that Home counts on a tile or previews in a section. */
export const LIST_APPEARANCE = {
  jobsUnderWay: STATUS_APPEARANCE.inTransit,
  toAnswer: { tone: 'amber', icon: 'mail-unread-outline' },
  pickupsDue: { tone: 'blue', icon: 'today-outline' },
  laterPickups: STATUS_APPEARANCE.scheduled,
  postings: STATUS_APPEARANCE.posted,
  toSchedule: STATUS_APPEARANCE.received,
  todaysSites: STATUS_APPEARANCE.inProgress,
  feedbackMissing: { tone: 'amber', icon: 'clipboard-outline' },
  toRelease: STATUS_APPEARANCE.harvested,
  laterSites: STATUS_APPEARANCE.scheduled,
  readyTimber: QUEUE_APPEARANCE.readyTimber,
  unassigned: QUEUE_APPEARANCE.unassigned,
  delivered: QUEUE_APPEARANCE.delivered,
  overdue: ATTENTION_APPEARANCE.overdue,
  returned: ATTENTION_APPEARANCE.declined,
  flagged: ATTENTION_APPEARANCE.flagged,
  drafts: STATUS_APPEARANCE.draft,
  openFellings: ORDER_TYPE_APPEARANCE.felling,
  openTransports: ORDER_TYPE_APPEARANCE.transport,
  unread: { tone: 'amber', icon: 'notifications-outline' },
  latestChanges: { tone: 'grey', icon: 'time-outline' },
} satisfies Record<string, Appearance>;

export type WorkListName = keyof typeof LIST_APPEARANCE;
export type OrderListName = Exclude<WorkListName, 'postings' | 'readyTimber'>;

export interface RoleContent {
  role: Role;
  tiles: readonly WorkListName[];
  sections: readonly WorkListName[];
}

/** Field work comes first, and within a role the most urgent section. */
export const ROLE_CONTENTS: readonly RoleContent[] = [
  {
    role: 'haulier',
    tiles: ['jobsUnderWay', 'toAnswer', 'pickupsDue', 'postings'],
    sections: ['jobsUnderWay', 'toAnswer', 'pickupsDue', 'postings', 'laterPickups'],
  },
  {
    role: 'forester',
    tiles: ['toSchedule', 'todaysSites', 'feedbackMissing', 'toRelease'],
    sections: ['todaysSites', 'toSchedule', 'toRelease', 'laterSites'],
  },
  {
    role: 'dispatcher',
    tiles: ['readyTimber', 'unassigned', 'overdue', 'delivered'],
    sections: ['returned', 'overdue', 'flagged', 'readyTimber', 'delivered'],
  },
  {
    role: 'client',
    tiles: ['drafts', 'openFellings', 'openTransports', 'unread'],
    sections: ['drafts', 'latestChanges', 'readyTimber'],
  },
];

const SENT_STATUSES = UNFINISHED_STATUSES.filter((status) => status !== 'draft');
const OWN_ORDERS: OrderFilter = { scope: 'ownOrganisation', excludeContainers: true };
const MY_JOBS: OrderFilter = { scope: 'assignedToMe', type: 'transport', excludeContainers: true };
const MY_SITES: OrderFilter = { ...MY_JOBS, type: 'felling' };

export function isOrderList(name: WorkListName): name is OrderListName {
  return name !== 'postings' && name !== 'readyTimber';
}

export function buildListFilters(today: string): Record<OrderListName, OrderFilter> {
  const todaysSites: OrderFilter = { ...MY_SITES, statuses: ['scheduled', 'inProgress'], dateTo: today };
  return {
    jobsUnderWay: { ...MY_JOBS, statuses: ['loading', 'inTransit'] },
    toAnswer: { ...MY_JOBS, statuses: ['assigned'] },
    pickupsDue: { ...MY_JOBS, statuses: ['accepted'], dateTo: today },
    laterPickups: { ...MY_JOBS, statuses: ['accepted'], startsAfter: today },
    toSchedule: { ...MY_SITES, statuses: ['sent', 'received'] },
    todaysSites,
    feedbackMissing: { ...todaysSites, lacksFeedbackOn: today },
    toRelease: { ...MY_SITES, statuses: ['harvested'], hasUnreleasedTimber: true },
    laterSites: { ...MY_SITES, statuses: ['scheduled', 'inProgress'], startsAfter: today },
    unassigned: buildQueueFilter(['unassigned']),
    delivered: buildQueueFilter(['delivered']),
    overdue: { ...OWN_ORDERS, statuses: UNFINISHED_STATUSES, endsBefore: today },
    returned: { ...OWN_ORDERS, statuses: ['draft'], lastActions: RETURN_ACTIONS },
    flagged: FLAGGED_ORDERS,
    drafts: { ...OWN_ORDERS, statuses: ['draft'] },
    openFellings: { ...OWN_ORDERS, type: 'felling', statuses: SENT_STATUSES },
    openTransports: { ...OWN_ORDERS, type: 'transport', statuses: SENT_STATUSES },
    unread: { isUnread: true },
    // Ended orders are left out, so that SQLite uses the status index instead of sorting every order.
    latestChanges: { excludeContainers: true, statuses: [...SENT_STATUSES, 'harvested', 'delivered'] },
  };
}
