import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { gzipSync, strToU8 } from 'fflate';
import { AppState, Platform } from 'react-native';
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

function createGzipBody(text: string): string | Uint8Array {
  // React Native on Android compresses a text body itself, and removes `Content-Encoding` from a binary one.
  if (Platform.OS === 'android') return text;
  // The fastest level, because this blocks the JavaScript thread.
  return gzipSync(strToU8(text), { level: 1 });
}

export function getLanguageTags(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** The service adapters whose libraries run on every platform that Expo supports. */
export const portableServiceAdapters = {
  createGzipBody,
  openDatabase: openSqliteConnection,
  settingsStore: AsyncStorage,
  subscribeToForeground,
  getCurrentTime: () => new Date(),
  createId: () => uuid.v4(),
  // `getRandomBytes` falls back to Math.random under a debugger, and `getRandomValues` never does.
  getSecureRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
} satisfies Partial<ServiceAdapters>;
