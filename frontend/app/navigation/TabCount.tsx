import type { ReactElement } from 'react';
import { CountBadge } from '../../src/components';
import type { TabEntry } from './route-registry';

function LiveCount({ useCount }: { useCount: () => number }): ReactElement {
  return <CountBadge count={useCount()} />;
}

export function TabCount({ tab }: { tab: TabEntry }): ReactElement | null {
  return tab.useCount ? <LiveCount key={tab.name} useCount={tab.useCount} /> : null;
}
