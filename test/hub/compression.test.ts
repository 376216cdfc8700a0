import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import { expect } from 'vitest';
import { buildFellingDraft } from '../support/change-builders';
import { createHubTest } from './hub-fixture';

const test = createHubTest();

async function pullWithEncoding({ hubUrl, accessToken }: HubSession, acceptedEncoding: string) {
  const response = await fetch(`${hubUrl}/sync`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      'accept-encoding': acceptedEncoding,
    },
    body: JSON.stringify({ cursor: null, items: [] }),
  });
  return {
    encoding: response.headers.get('content-encoding'),
    orderCount: (await response.json()).orders.length,
  };
}

test.for([
  { acceptedEncoding: 'gzip', encoding: 'gzip', orderCount: 1 },
  { acceptedEncoding: 'gzip', encoding: 'gzip', orderCount: 60 },
  { acceptedEncoding: 'identity', encoding: null, orderCount: 1 },
])(
  'a page of $orderCount orders for a client that accepts $acceptedEncoding has the encoding $encoding',
  async ({ acceptedEncoding, ...expected }, { scenario, client }) => {
    await client.applyChanges(Array.from({ length: expected.orderCount }, () => buildFellingDraft(scenario)));
    expect(await pullWithEncoding(client, acceptedEncoding)).toEqual(expected);
  },
);
