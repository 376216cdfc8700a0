import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import uuid from 'react-native-uuid';
import type { ServiceAdapters, Unsubscribe } from '../service-adapters';
import { openSqliteConnection } from './sqlite-connection';

function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  // `AppState` emits only changes, and the long poll must start in an app that opens in the foreground.
  listener(AppState.currentState !== 'background');
  // iOS reports `inactive` during a permission prompt or in the app switcher, where the app still runs.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

export function getLanguageTags(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** The service adapters whose libraries run on every platform that Expo supports. */
export const portableServiceAdapters = {
  openDatabase: openSqliteConnection,
  settingsStore: AsyncStorage,
  subscribeToForeground,
  getCurrentTime: () => new Date(),
  createId: () => uuid.v4(),
  // `getRandomBytes` falls back to Math.random under a debugger, and `getRandomValues` never does.
  getSecureRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
} satisfies Partial<ServiceAdapters>;
