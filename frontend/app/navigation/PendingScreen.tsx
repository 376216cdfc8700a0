import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '../../src/components';

export function PendingScreen(): ReactElement {
  return <ScreenFrame title={useRoute().name}>{null}</ScreenFrame>;
}
