import { awaitPipeline, queryRows } from '@stammweg/backend/src/common/database';
import { describe, expect } from 'vitest';
import { buildHaulierTarget, buildTransportDraft } from '../support/change-builders';
import { createHubTest } from './hub-fixture';

const test = createHubTest();
const DIVISION_BY_ZERO = '22012';

describe('pipelined queries', () => {
  test('run in the sequence of their start', async ({ blocker: transaction }) => {
    const [, rows] = await awaitPipeline([
      queryRows(transaction, `select pg_sleep(0.05), set_config('test.value', 'written', true)`),
      queryRows(transaction, `select current_setting('test.value') as value`),
    ]);
    expect(rows).toEqual([{ value: 'written' }]);
  });

  test('report the error that aborted the transaction', async ({ blocker: transaction }) => {
    const failingQuery = queryRows(transaction, 'select 1 / 0');
    const laterQuery = queryRows(transaction, 'select 1');
    const delayedFailure = Promise.allSettled([failingQuery, laterQuery]).then(() => failingQuery);
    await expect(awaitPipeline([delayedFailure, laterQuery])).rejects.toMatchObject({
      code: DIVISION_BY_ZERO,
    });
  });
});

test('a write of several chunks gives each order its document', async ({ scenario, dispatcher }) => {
  const drafts = Array.from({ length: 120 }, () => buildTransportDraft(scenario));
  const target = buildHaulierTarget(scenario.hauliers.a);
  await dispatcher.applyChanges(
    drafts.flatMap((draft) => [draft, { kind: 'dispatchTransport', orderId: draft.orderId, target }]),
  );

  const documentCounts = drafts.map(({ orderId }) => dispatcher.getOrder(orderId).documents.length);
  expect(documentCounts).toEqual(drafts.map(() => 1));
});
