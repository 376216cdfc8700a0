import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary, LoadingView, OverlayProvider } from '../src/components';
import type { ScreenAdapters } from '../src/device/screen-adapters';
import { ScreenAdaptersContext } from '../src/device/screen-adapters-context';
import type { ServiceAdapters } from '../src/device/service-adapters';
import { useNavigationTheme } from './navigation/use-navigation-theme';
import { useBundledFonts } from './use-bundled-fonts';

interface AppProps {
  serviceAdapters: ServiceAdapters;
  screenAdapters: ScreenAdapters;
}

export function App({ screenAdapters }: AppProps): ReactElement {
  const areFontsReady = useBundledFonts();
  const navigationTheme = useNavigationTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ScreenAdaptersContext value={screenAdapters}>
            <StatusBar style="auto" />
            <CrashBoundary>
              <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
                <OverlayProvider>{areFontsReady && <LoadingView />}</OverlayProvider>
              </NavigationContainer>
            </CrashBoundary>
          </ScreenAdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
