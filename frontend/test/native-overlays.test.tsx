import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import {
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  AdaptiveSheet,
  ListDetailLayout,
  MessageDialog,
  OverlayProvider,
  ScreenFrame,
} from '../src/components';
import { nativeScreenAdapters } from '../src/device/native/screen-adapters';
import { ScreenAdaptersContext } from '../src/device/screen-adapters-context';
import { setWindowSize } from './app-driver';
import { calculateLayout, loadLayoutEngine } from './yoga-layout';

/** A notch at the left and Android's three buttons at the right. */
const INSETS = { top: 24, bottom: 0, left: 30, right: 48 };

const Tabs = createBottomTabNavigator();

function AppShell({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={INSETS}>
        <ScreenAdaptersContext value={nativeScreenAdapters}>
          <NavigationContainer>
            <OverlayProvider>
              <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
                <Tabs.Screen name="Orders">{() => children}</Tabs.Screen>
              </Tabs.Navigator>
            </OverlayProvider>
          </NavigationContainer>
        </ScreenAdaptersContext>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
}

function Sheet({ onClose = jest.fn() }: { onClose?: () => void }) {
  return (
    <AdaptiveSheet isOpen title="Sheet" contentLayout="flush" onClose={onClose}>
      <View testID="sheet-content" />
    </AdaptiveSheet>
  );
}

function Dialog() {
  return <MessageDialog title="Dialog" footer={<View testID="footer" />} onClose={jest.fn()} />;
}

function Panes({ detail }: { detail: ReactNode }) {
  return <ListDetailLayout list={null} detail={detail} onCloseDetail={jest.fn()} />;
}

beforeAll(async () => {
  // Icons and press cooldowns update asynchronously, so React must not expect every update inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await loadLayoutEngine();
});
afterEach(() => jest.clearAllMocks());

test('a sheet keeps its content clear of the left and right insets', () => {
  setWindowSize('phone');
  render(<Sheet />, { wrapper: AppShell });

  const windowSize = Dimensions.get('window');
  const layouts = [...calculateLayout(screen.toJSON(), windowSize)];
  const [, contentLayout] = layouts.find(([{ props }]) => props.testID === 'sheet-content')!;

  expect(contentLayout.width).toBe(windowSize.width - INSETS.left - INSETS.right);
});

describe('above an open keyboard', () => {
  beforeAll(() => {
    const keyboardState = { isVisible: true, height: 209 };
    jest.mocked(useKeyboardState).mockImplementation((selectValue) => selectValue!(keyboardState as never));
  });
  afterAll(() => jest.mocked(useKeyboardState).mockReturnValue(0));

  test.each([
    ['phone', true],
    ['phoneLandscape', false],
  ] as const)("a dialog's footer is visible only with enough height (%s)", (sizeName, isVisible) => {
    setWindowSize(sizeName);
    render(<Dialog />, { wrapper: AppShell });

    expect(screen.queryByTestId('footer') !== null).toBe(isVisible);
  });

  test.each([
    ['phone', true],
    ['phoneLandscape', false],
  ] as const)("a screen's footer is sticky only with enough height (%s)", (sizeName, isSticky) => {
    setWindowSize(sizeName);
    render(
      <ScreenFrame title="Form" footer={<View />}>
        <View />
      </ScreenFrame>,
      { wrapper: AppShell },
    );

    const stickyView = screen.UNSAFE_root.find(({ props }) => props.offset?.opened !== undefined);
    expect(stickyView.props.enabled).toBe(isSticky);
  });
});

if (Platform.OS === 'android') {
  test('Back closes an open sheet, and not its pane, after a rotation to one pane', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const closeSheet = jest.fn();
    setWindowSize('landscape');
    render(<Panes detail={<View />} />, { wrapper: AppShell });
    screen.rerender(<Panes detail={<Sheet onClose={closeSheet} />} />);
    setWindowSize('phone');

    // React Native calls the newest listener first.
    const [, handleBackPress] = addListener.mock.lastCall!;
    act(() => void handleBackPress());

    expect(closeSheet).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'ios') {
  test.each([
    ['sheet', 'phone', Sheet],
    ['sheet', 'landscape', Sheet],
    ['dialog', 'landscape', Dialog],
  ] as const)(
    'a %s scrolls to the focused input when the keyboard has opened (%s)',
    (_name, sizeName, OpenOverlay) => {
      const focusedInput = { measureLayout: jest.fn((_content, reportLayout) => reportLayout(16, 340)) };
      jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput as never);
      setWindowSize(sizeName);
      render(<OpenOverlay />, { wrapper: AppShell });

      act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

      expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({ y: 300 });
    },
  );
}
