import { setTimeout as delay } from 'node:timers/promises';
import type { User } from '@stammweg/domain';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { RequestInterceptor } from '../support/test-device';
import type { SeededRandom } from './seeded-random';
import type { SoakContext } from './soak-context';

const MAX_DELAY_MS = 300;

/** A load balancer behind a bad link. It records the hub's answers before it may drop them. */
export function createFaultyNetwork(
  context: SoakContext,
  user: User,
  random: SeededRandom,
): RequestInterceptor {
  const { cluster, ledger, faultCounts } = context;
  let lapsedAuthorization: unknown = null;

  function injectFault(name: string, probability: number) {
    const isInjected = context.injectsFaults && random.drawBoolean(probability);
    if (isInjected) faultCounts.addCount(name);
    return isInjected;
  }

  async function forwardRequest(request: InternalAxiosRequestConfig, sendToHub: AxiosAdapter) {
    const headers = request.headers.concat();
    if (headers.get('Authorization') === lapsedAuthorization) headers.set('Authorization', 'Bearer lapsed');
    const response = await sendToHub({ ...request, headers, baseURL: random.pickItem(cluster.listUrls()) });
    if (response.status === 200 && request.url === '/sync') {
      ledger.recordAnswers(user.id, JSON.parse(request.data).items, JSON.parse(response.data).results);
    }
    if (response.status === 200 && request.url?.endsWith('/accept')) {
      ledger.claims.push({ orderId: JSON.parse(response.data).orderId, haulierId: user.haulierId });
    }
    return response;
  }

  return async (request, sendToHub) => {
    if (request.headers.has('Authorization') && injectFault('access tokens lapsed', 0.01)) {
      lapsedAuthorization = request.headers.get('Authorization');
    }
    if (injectFault('requests dropped', 0.04)) throw new Error('Request was dropped');
    if (injectFault('requests repeated', 0.06)) {
      // The copy races the original or arrives after later requests, and nobody reads its response.
      delay(random.pickItem([0, random.drawInteger(0, MAX_DELAY_MS)]))
        .then(() => context.injectsFaults && forwardRequest({ ...request, signal: undefined }, sendToHub))
        .catch(() => undefined);
    }
    if (injectFault('requests delayed', 0.05)) await delay(random.drawInteger(0, MAX_DELAY_MS));
    const response = await forwardRequest(request, sendToHub);
    if (injectFault('responses dropped', 0.06)) throw new Error('Response was dropped');
    if (injectFault('responses delayed', 0.05)) await delay(random.drawInteger(0, MAX_DELAY_MS));
    return response;
  };
}
