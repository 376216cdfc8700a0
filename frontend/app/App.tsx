import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { ScreenAdapters } from '../src/device/screen-adapters';
import { ScreenAdaptersContext } from '../src/device/screen-adapters-context';
import type { ServiceAdapters } from '../src/device/service-adapters';

interface AppProps {
  serviceAdapters: ServiceAdapters;
  screenAdapters: ScreenAdapters;
}

export function App({ screenAdapters }: AppProps): ReactElement {
  return (
    <ScreenAdaptersContext value={screenAdapters}>
      <Text>Stammweg</Text>
    </ScreenAdaptersContext>
  );
}
