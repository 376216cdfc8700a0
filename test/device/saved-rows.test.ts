import { buildAmendChange, getOrderFields } from '@stammweg/domain';
import {
  buildQueryKey,
  createQueryClient,
  ORDER_LIST_QUERY_NAME,
  subscribeQueryClient,
} from '@stammweg/frontend/src/store/query-client';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { scenario, setUpHub, startOfflineDevice } from './device-fixture';

setUpHub();

const NEW_DESCRIPTION = 'Leave the oaks';

/** Returns the state of a loaded order list directly after its order was edited. The list never loads again. */
async function editListedOrder({ isListEnabled }: { isListEnabled: boolean }) {
  const orderId = await scenario.createFellingOrder();
  const device = await startOfflineDevice(scenario.users.client);
  const queryClient = createQueryClient();
  onTestFinished(subscribeQueryClient(queryClient, device.services));
  const page = { rows: await device.services.queries.listOrderRows({}) };
  const list = new InfiniteQueryObserver(queryClient, {
    queryKey: buildQueryKey(['orders'], [ORDER_LIST_QUERY_NAME]),
    queryFn: () => new Promise<typeof page>(() => undefined),
    initialData: { pages: [page], pageParams: [0] },
    initialPageParam: 0,
    getNextPageParam: () => undefined,
    enabled: isListEnabled,
  });
  onTestFinished(list.subscribe(() => undefined));

  const { aggregate } = await device.requireOrder(orderId);
  const fields = { ...getOrderFields(aggregate), serviceDescription: NEW_DESCRIPTION };
  await device.submitChanges(buildAmendChange(aggregate, fields)!);
  return list.getCurrentQuery().state;
}

test('a visible list shows a saved order before it has loaded again', async () => {
  const { data } = await editListedOrder({ isListEnabled: true });

  expect(data?.pages[0].rows).toMatchObject([{ serviceDescription: NEW_DESCRIPTION, syncState: 'queued' }]);
});

test('the list of a hidden tab stays invalidated after a save', async () => {
  const { isInvalidated } = await editListedOrder({ isListEnabled: false });

  expect(isInvalidated).toBe(true);
});
