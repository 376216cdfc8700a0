import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DarkModeContext } from '../constants';
import { CrashBoundary } from '../src/components';
import type { ScreenAdapters } from '../src/device/screen-adapters';
import { ScreenAdaptersContext } from '../src/device/screen-adapters-context';
import type { ServiceAdapters } from '../src/device/service-adapters';
import { ServicesProvider } from '../src/store/ServicesProvider';
import { LaunchView, RootNavigator } from './navigation/RootNavigator';
import { useBundledFonts } from './use-bundled-fonts';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  serviceAdapters: ServiceAdapters;
  screenAdapters: ScreenAdapters;
}

export function App({ serviceAdapters, screenAdapters }: AppProps): ReactElement {
  const isDarkMode = useColorScheme() === 'dark';
  const areFontsReady = useBundledFonts();
  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ScreenAdaptersContext value={screenAdapters}>
            <StatusBar style="auto" />
            <DarkModeContext value={isDarkMode}>
              <CrashBoundary>
                <ServicesProvider adapters={serviceAdapters}>
                  {areFontsReady ? <RootNavigator /> : <LaunchView />}
                </ServicesProvider>
              </CrashBoundary>
            </DarkModeContext>
          </ScreenAdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
