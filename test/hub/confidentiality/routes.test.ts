import { HUB_ROUTES } from '@stammweg/backend/src/routes';
import { startMailCatcher, type MailCatcher } from '@stammweg/dev/mail/mail-catcher';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { flushMailQueue } from '../../support/job-queue';
import { sendRawRequest, type RawResponse } from '../../support/raw-http';
import { startTestHub, type TestHub } from '../../support/test-hub';
import { createOrderHistory, READERS_BY_SECRET, type OrderHistory } from './order-history';
import { createRegion, RELATIONS, type Region, type Relation } from './relations';
import { ROUTE_MATRIX, type Probe } from './route-matrix';

let mailCatcher: MailCatcher;
let hub: TestHub;
let region: Region;
let history: OrderHistory;
const exchanges: { route: string; relation: Relation; probe: Probe; response: RawResponse }[] = [];

beforeAll(async () => {
  mailCatcher = await startMailCatcher();
  hub = await startTestHub({ SMTP_URL: mailCatcher.smtpUrl });
  region = await createRegion(hub);
  const sessions = Object.values(region.sessions);
  const initialPages = await Promise.all(sessions.map((session) => session.sync()));
  history = await createOrderHistory(region);
  // Pulling again from before the history also yields the ids of removed orders.
  sessions.forEach((session, index) => (session.cursor = initialPages[index].cursor));

  for (const [route, buildProbes] of Object.entries(ROUTE_MATRIX)) {
    for (const relation of RELATIONS) {
      const session = region.sessions[relation];
      for (const probe of await buildProbes(history, session)) {
        exchanges.push({
          route,
          relation,
          probe,
          response: await sendRawRequest(session, probe.path, probe.body),
        });
      }
    }
  }
  await flushMailQueue(hub.database);
}, 180_000);

afterAll(async () => {
  await hub.stop();
  await mailCatcher.stop();
});

function formatRoute({ method, path }: (typeof HUB_ROUTES)[number]) {
  return `${method} ${path}`;
}

/** Returns every header, body and mail that the hub sent to `relation`. */
function collectReceivedText(relation: Relation) {
  const responses = exchanges
    .filter((exchange) => exchange.relation === relation)
    .map(({ response }) => response);
  const mails = mailCatcher.findMessagesTo(region.sessions[relation].user.email);
  return [
    ...responses.flatMap(({ headers, text }) => [...headers.values(), text]),
    ...mails.flatMap(({ subject, text, recipients }) => [subject, text, ...recipients]),
  ].join('\n');
}

function listRecipients(value: string) {
  return RELATIONS.filter((relation) => collectReceivedText(relation).includes(value));
}

test('the matrix covers every route', () => {
  expect(Object.keys(ROUTE_MATRIX).sort()).toEqual(HUB_ROUTES.map(formatRoute).sort());
});

test.each(Object.keys(ROUTE_MATRIX))('%s answers exactly the relations that may use it', (route) => {
  for (const { relation, probe, response } of exchanges.filter((exchange) => exchange.route === route)) {
    const expectedStatuses = probe.allowed.includes(relation) ? [200, 204] : [400, 403, 404, 409];
    expect.soft(response.status, `${relation}: ${probe.path}`).toBeOneOf(expectedStatuses);
  }
});

test.each(HUB_ROUTES.filter(({ isPublic }) => !isPublic).map(formatRoute))(
  "%s refuses the owner's token after sign-out",
  async (route) => {
    const { owner } = region.sessions;
    for (const { path, body } of await ROUTE_MATRIX[route](history, owner)) {
      expect((await sendRawRequest(owner, path, body)).body.code).toBe('unauthenticated');
    }
  },
);

describe('across all responses and mails', () => {
  test.each(Object.entries(READERS_BY_SECRET))('the values of %s reach exactly %j', (group, readers) => {
    for (const value of history.secrets[group as keyof typeof READERS_BY_SECRET]) {
      const isOtherUser = (relation: Relation) =>
        !Object.values(region.sessions[relation].user).includes(value);
      expect.soft(listRecipients(value).filter(isOtherUser), value).toEqual(readers.filter(isOtherUser));
    }
  });

  test.each(['haulier', 'formerHaulier', 'sharedHaulier', 'exchangeViewer'] as const)(
    '%s learns no id or name of another haulage firm',
    (relation) => {
      const values = Object.values(region.hauliers)
        .filter(({ orgId }) => orgId !== region.sessions[relation].user.orgId)
        .flatMap(({ id, orgId, name }) => [id, orgId, name]);
      expect(values.filter((value) => collectReceivedText(relation).includes(value))).toEqual([]);
    },
  );

  test('a partner with whom an order is shared is known only to the owner', () => {
    expect(listRecipients(region.organisations.partner.id)).toEqual(['owner', 'shared']);
  });

  test('a viewer of the exchange does not learn who posted', () => {
    const { id, name } = region.organisations.owner;
    expect([id, name].flatMap(listRecipients)).not.toContain('exchangeViewer');
  });

  test("a transport's id reaches only those who see it or saw it", () => {
    expect(listRecipients(history.transport.order.id)).toEqual([
      'owner',
      'haulier',
      'formerHaulier',
      'shared',
      'sharedHaulier',
      'unshared',
    ]);
  });
});
