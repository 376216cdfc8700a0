import { getAdapter } from 'axios';
import type { ServiceAdapters } from '../service-adapters';
import { readHubUrl } from './build-settings';
import { subscribeToConnectivity } from './connectivity';
import { nativeFileStore } from './file-store';
import { portableServiceAdapters } from './portable-adapters';
import { nativeSecureStore } from './secure-store';

export const nativeServiceAdapters: ServiceAdapters = {
  ...portableServiceAdapters,
  hubUrl: readHubUrl(),
  // Expo's `fetch` accepts no `{ uri }` form parts and reports no upload progress.
  httpAdapter: getAdapter('xhr'),
  secureStore: nativeSecureStore,
  files: nativeFileStore,
  subscribeToConnectivity,
};
