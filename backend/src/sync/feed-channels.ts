import { canSeeOrder, type Actor, type Order } from '@stammweg/domain';

/** Has neither a counter nor feed entries: the master clock announces itself under this name. */
export const MASTER_CHANNEL = 'master';
/** Has a counter, which is the exchange's stamp, and no feed entries. */
export const EXCHANGE_CHANNEL = 'exchange';

export const toOrganisationChannel = (orgId: string): string => `org:${orgId}`;
const toForesterChannel = (userId: string): string => `forester:${userId}`;
const toHaulierChannel = (haulierId: string): string => `haulier:${haulierId}`;

/** Returns the channels that `reader` pulls, the organisation's first. */
export function listReaderChannels({ id, orgId, roles, haulierId }: Actor): string[] {
  const channels = [toOrganisationChannel(orgId)];
  if (roles.includes('forester')) channels.push(toForesterChannel(id));
  if (roles.includes('haulier') && haulierId !== null) channels.push(toHaulierChannel(haulierId));
  return channels;
}

/** Returns the channels that announce `order`. They grant nothing: a pull applies the visibility rule. */
export function listOrderChannels(order: Order): string[] {
  const { orgId, sharedWithOrgIds, foresterId, haulierId } = order;
  const channels = [orgId, ...sharedWithOrgIds].map(toOrganisationChannel);
  const isVisibleToForester =
    foresterId !== null &&
    canSeeOrder(order, { id: foresterId, roles: ['forester'], orgId: '', haulierId: null });
  if (isVisibleToForester) channels.push(toForesterChannel(foresterId));
  if (haulierId !== null) channels.push(toHaulierChannel(haulierId));
  if (order.onExchange) channels.push(EXCHANGE_CHANNEL);
  return channels;
}
