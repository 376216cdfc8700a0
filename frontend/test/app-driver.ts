import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { ReactTestRendererJSON } from 'react-test-renderer';
import { SCENARIO_PASSWORD } from '../../test/support/scenario-data';
import { calculateLayout, getText } from './yoga-layout';

/** A measured width can mount another view that measures itself, such as a table in a pane. */
const LAYOUT_PASS_COUNT = 2;
const CONTENT_TYPES = ['Text', 'TextInput', 'Image', 'MapView', 'RCTScrollView'];

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

export function setWindowSize(sizeName: keyof typeof WINDOW_SIZES) {
  const size = { ...WINDOW_SIZES[sizeName], scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

export async function signIn({ email }: { email: string }) {
  fireEvent.changeText(await screen.findByTestId('sign-in-email'), email);
  fireEvent.changeText(screen.getByTestId('sign-in-password'), SCENARIO_PASSWORD);
  fireEvent.press(screen.getByTestId('sign-in-submit'));
  await screen.findAllByTestId('sync-badge-synced');
}

/** A query's result can mount a component that starts another query. */
async function waitForQueries() {
  const { client } = screen.UNSAFE_root.findByType(QueryClientProvider).props;
  do {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  } while (client.isFetching() > 0);
}

/** Waits for the screen's data, and sends the layout events that Jest's renderer lacks. */
export async function waitUntilRendered() {
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
    await waitForQueries();
    const layouts = calculateLayout(screen.toJSON(), Dimensions.get('window'));
    act(() => layouts.forEach((layout, { props }) => props.onLayout?.({ nativeEvent: { layout } })));
  }
  await waitForQueries();
}

function describeElement(element: ReactTestRendererJSON) {
  return `${element.type} "${getText(element).slice(0, 40)}"`;
}

/** Lists content without a size, and views that are larger on a device than in a browser. */
export function listLayoutFaults() {
  const root = screen.toJSON();
  const deviceLayouts = calculateLayout(root, Dimensions.get('window'));
  const browserLayouts = calculateLayout(root, Dimensions.get('window'), { hasLegacyStretch: false });

  return [...deviceLayouts].flatMap(([element, { width, height }]) => {
    const expected = browserLayouts.get(element)!;
    const isCollapsed = CONTENT_TYPES.includes(element.type) && width * height === 0;
    const isStretched = width > expected.width + 2 || height > expected.height + 2;
    if (!isCollapsed && !isStretched) return [];
    return `${describeElement(element)} is ${width} × ${height}, and ${expected.width} × ${expected.height} in a browser`;
  });
}
