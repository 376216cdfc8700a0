import type { TabOptions } from './types';

/** The calling component must be keyed by the tab, because each tab brings its own hook. */
export function useTabCount({ useCount = () => 0 }: TabOptions): number {
  return useCount();
}
