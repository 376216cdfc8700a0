import { portableServiceAdapters } from '@stammweg/frontend/src/device/native/portable-adapters';
import type { KeyValueStore, ServiceAdapters } from '@stammweg/frontend/src/device/service-adapters';
import { browserFileStore } from './file-store';
import { sendWhileOnline, subscribeToConnectivity } from './network';

const SECURE_KEY_PREFIX = 'secure-store:';

const localSecureStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

/** The server of an exported build names the hub in a meta tag, so one build works with any hub. */
function readHubUrl(): string {
  const metaTag = document.querySelector<HTMLMetaElement>('meta[name="hub-url"]');
  const hubUrl = metaTag?.content ?? process.env.EXPO_PUBLIC_HUB_URL;
  if (!hubUrl) throw new Error('Neither a hub-url meta tag nor EXPO_PUBLIC_HUB_URL is set');
  return hubUrl;
}

export const browserServiceAdapters: ServiceAdapters = {
  ...portableServiceAdapters,
  hubUrl: readHubUrl(),
  httpAdapter: sendWhileOnline,
  secureStore: localSecureStore,
  files: browserFileStore,
  subscribeToConnectivity,
};
