import { useSyncExternalStore } from 'react';
import { toPlainDate } from './formatters';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the current plain date. Unlike `useCurrentTime`, it re-renders only when the day changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toPlainDate(new Date()));
}
