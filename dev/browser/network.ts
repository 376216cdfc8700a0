import type { Unsubscribe } from '@stammweg/frontend/src/device/service-adapters';
import { AxiosError, getAdapter, type AxiosAdapter, type AxiosResponse } from 'axios';

const sendWithXhr = getAdapter('xhr');

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  const notifyListener = (): void => listener(navigator.onLine);
  const subscription = new AbortController();
  window.addEventListener('online', notifyListener, { signal: subscription.signal });
  window.addEventListener('offline', notifyListener, { signal: subscription.signal });
  notifyListener();
  return () => subscription.abort();
}

/** Fails new and open requests while the browser is offline. Loopback stays reachable in flight mode, and a real hub does not. */
export const sendWhileOnline: AxiosAdapter = (config) => {
  let unsubscribe: Unsubscribe | undefined;
  return new Promise<AxiosResponse>((resolve, reject) => {
    unsubscribe = subscribeToConnectivity((isConnected) => {
      if (!isConnected) reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
    });
    if (navigator.onLine) sendWithXhr(config).then(resolve, reject);
  }).finally(() => unsubscribe?.());
};
