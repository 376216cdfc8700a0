import { createContext, useContext } from 'react';
import type { ScreenAdapters } from './screen-adapters';

export const ScreenAdaptersContext = createContext<ScreenAdapters | null>(null);

export function useScreenAdapters(): ScreenAdapters {
  const adapters = useContext(ScreenAdaptersContext);
  if (!adapters) throw new Error('useScreenAdapters was called outside ScreenAdaptersContext');
  return adapters;
}
