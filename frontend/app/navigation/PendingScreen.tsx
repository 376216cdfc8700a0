import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '../../src/components';
import { SyncBadge } from '../account/SyncBadge';

export function PendingScreen(): ReactElement {
  return (
    <ScreenFrame title={useRoute().name}>
      <SyncBadge />
    </ScreenFrame>
  );
}
