import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';

interface InsetBoundaryProps {
  /** The edge that a sibling, such as the tab bar or another pane, already keeps clear. */
  consumedEdge: Edge | null;
  children: ReactNode;
}

/** Sets one safe-area inset to 0 for `children`, so that it is not applied twice. */
export function InsetBoundary({ consumedEdge, children }: InsetBoundaryProps): ReactElement {
  const insets = useSafeAreaInsets();
  const remainingInsets = consumedEdge ? { ...insets, [consumedEdge]: 0 } : insets;
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
