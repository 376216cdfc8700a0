import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import type { HaulierScoped, OrderAggregate } from '@stammweg/domain';
import { buildPhotoForm } from '../../support/raw-http';
import { SCENARIO_PASSWORD } from '../../support/scenario-data';
import type { OrderHistory } from './order-history';
import { READERS_BY_TYPE, RELATIONS, type Relation } from './relations';

export interface Probe {
  path: string;
  body?: unknown;
  /** Who gets a 2xx. */
  allowed: readonly Relation[];
}

type ProbeBuilder = (history: OrderHistory, session: HubSession) => Probe[] | Promise<Probe[]>;

const HAULIERS: Relation[] = ['haulier', 'formerHaulier', 'sharedHaulier', 'exchangeViewer'];
const password = SCENARIO_PASSWORD;

function listRecordReaders({ order }: OrderAggregate, { haulierId }: HaulierScoped): Relation[] {
  if (order.type === 'felling') return READERS_BY_TYPE.felling;
  const belongsToCurrentHaulier = haulierId !== null && haulierId === order.haulierId;
  return belongsToCurrentHaulier ? ['owner', 'haulier', 'shared'] : ['owner', 'shared'];
}

function buildDocumentProbes({ felling, transport, posting }: OrderHistory, extension: string): Probe[] {
  return [felling, transport, posting].flatMap((aggregate) =>
    aggregate.documents.map((revision) => ({
      path: `/orders/${aggregate.order.id}/documents/${revision.documentId}/${revision.sequence}.${extension}`,
      allowed: listRecordReaders(aggregate, revision),
    })),
  );
}

/** The requests that every relation sends to each route, in this sequence. */
export const ROUTE_MATRIX: Record<string, ProbeBuilder> = {
  'get /health': () => [{ path: '/health', allowed: RELATIONS }],
  'get /master': () => [{ path: '/master', allowed: RELATIONS }],
  'get /changes': (_history, { cursor }) => [
    { path: `/changes?cursor=${cursor}&masterStamp=0`, allowed: RELATIONS },
  ],
  'post /sync': (_history, session) =>
    [session.cursor, null].map((cursor) => ({
      path: '/sync',
      body: { cursor, items: [] },
      allowed: RELATIONS,
    })),
  'get /exchange': () => [{ path: '/exchange', allowed: HAULIERS }],
  'post /exchange/:id/accept': ({ felling, transport }) => [
    { path: `/exchange/${transport.order.id}/accept`, body: {}, allowed: ['haulier'] },
    { path: `/exchange/${felling.order.id}/accept`, body: {}, allowed: [] },
  ],
  'post /delivery-numbers/reserve': () => [
    {
      path: '/delivery-numbers/reserve',
      body: { count: 1 },
      allowed: ['owner', 'shared', 'unshared', 'stranger'],
    },
  ],
  'post /orders/:orderId/share': ({ felling, transport }) =>
    [felling, transport].map(({ order }) => ({
      path: `/orders/${order.id}/share`,
      body: { orgIds: order.sharedWithOrgIds },
      allowed: ['owner'],
    })),
  'get /orders/:orderId/photos/:photoId': ({ felling, transport }) =>
    [felling, transport].flatMap((aggregate) =>
      aggregate.photos.map((photo) => ({
        path: photo.remotePath!,
        allowed: listRecordReaders(aggregate, photo),
      })),
    ),
  'get /orders/:orderId/documents/:documentId/:sequence.eldat': (history) =>
    buildDocumentProbes(history, 'eldat'),
  // A PDF is slow to render, so only the first revision of each freight order is requested.
  'get /orders/:orderId/documents/:documentId/:sequence.pdf': (history) =>
    buildDocumentProbes(history, 'pdf').filter(({ path }) => /freight-.*\/1\.pdf$/.test(path)),
  'post /photos': async ({ felling, transport, posting }) => [
    { path: '/photos', body: await buildPhotoForm(felling.order.id), allowed: ['owner', 'forester'] },
    { path: '/photos', body: await buildPhotoForm(transport.order.id), allowed: ['owner', 'haulier'] },
    { path: '/photos', body: await buildPhotoForm(posting.order.id, { version: '0' }), allowed: ['owner'] },
  ],
  'post /account/preferences': () => [
    { path: '/account/preferences', body: { language: 'en' }, allowed: RELATIONS },
  ],
  'post /account/password': () => [
    { path: '/account/password', body: { currentPassword: 'incorrect', newPassword: password }, allowed: [] },
  ],
  'post /auth/login': (_history, { user }) => [
    { path: '/auth/login', body: { email: user.email, password }, allowed: RELATIONS },
  ],
  'post /auth/request-code': (_history, { user }) => [
    { path: '/auth/request-code', body: { email: user.email }, allowed: RELATIONS },
  ],
  'post /auth/redeem-code': (_history, { user }) => [
    { path: '/auth/redeem-code', body: { email: user.email, code: 'incorrect', password }, allowed: [] },
  ],
  'post /auth/refresh': (_history, { refreshToken }) => [
    { path: '/auth/refresh', body: { refreshToken }, allowed: RELATIONS },
  ],
  'post /auth/logout': (_history, { refreshToken }) => [
    { path: '/auth/logout', body: { refreshToken }, allowed: RELATIONS },
  ],
};
