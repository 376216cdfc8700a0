import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { IsTabHiddenContext } from '../../src/store/tab-visibility-context';

interface TabVisibilityProviderProps {
  routeKey: string;
  children: ReactNode;
}

/** A tab under a pushed screen does not count as hidden, so it is already current when the user goes back. */
export function TabVisibilityProvider({ routeKey, children }: TabVisibilityProviderProps): ReactElement {
  const isHidden = useNavigationState(({ routes, index }) => routes[index]?.key !== routeKey);
  return <IsTabHiddenContext value={isHidden}>{children}</IsTabHiddenContext>;
}
