import { useIsFocused } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { NativeMapCanvas } from '../src/device/native/NativeMapCanvas';
import type { MapCanvasProps, MapMarker, MapRoute } from '../src/device/screen-adapters';

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');
jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const position = { lat: 49, lng: 13 };
const site: MapMarker = { id: 'site', position, title: 'Müllerschlag', kind: 'harvestSite' };
const pile: MapMarker = { id: 'pile', position, title: 'Pile 001', kind: 'pile' };

function buildRoute(kind: MapRoute['kind'], pointCount: number): MapRoute {
  return {
    id: kind,
    kind,
    title: kind,
    path: Array(pointCount).fill(position),
    showsPoints: kind === 'exit',
  };
}

const props: MapCanvasProps = {
  accessibilityLabel: 'Map',
  layer: 'road',
  markers: [site, { ...pile, isSelected: true }],
  routes: [buildRoute('exit', 2)],
  focusPositions: [position],
  isInteractive: true,
  onMapPress: jest.fn(),
  onMarkerPress: jest.fn(),
};
const fitToCoordinates = jest.fn();

function reportLayout() {
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
}

/** Returns the markers and lines in the sequence in which React Native mounts them. */
function listNativeChildren() {
  return screen.root
    .findAll(({ type }) => type === Marker || type === Polyline)
    .sort((first, second) => (first.props.zIndex ?? 0) - (second.props.zIndex ?? 0));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useIsFocused).mockReturnValue(true);
  render(<NativeMapCanvas {...props} />, { createNodeMock: () => ({ fitToCoordinates }) });
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
});

test('the map is not fitted before it has a size', () => {
  expect(fitToCoordinates).not.toHaveBeenCalled();
});

test('the map is fitted once while focusPositions keeps its values', () => {
  reportLayout();

  screen.rerender(<NativeMapCanvas {...props} focusPositions={[{ ...position }]} />);

  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('a press on a marker is not reported as a press on the map', () => {
  const event = { nativeEvent: { action: 'marker-press', coordinate: { latitude: 49, longitude: 13 } } };

  fireEvent.press(screen.UNSAFE_getAllByType(Marker)[0], event);
  fireEvent.press(screen.UNSAFE_getByType(MapView), event);

  expect(props.onMarkerPress).toHaveBeenCalledWith('site');
  expect(props.onMapPress).not.toHaveBeenCalled();
});

test.each<[string, Partial<MapCanvasProps>]>([
  ['another marker is selected', { markers: [{ ...site, isSelected: true }, pile] }],
  ['a marker is prepended', { markers: [{ ...site, id: 'device', kind: 'device' }, ...props.markers] }],
  ['a badge changes', { markers: [{ ...site, badgeCount: 2 }, pile] }],
  ['a route is prepended', { routes: [buildRoute('approach', 2), ...props.routes] }],
  ['a route gets a point', { routes: [buildRoute('exit', 3)] }],
])('children are only appended when %s', (_description, changedProps) => {
  const previousChildren = listNativeChildren();

  screen.rerender(<NativeMapCanvas {...props} {...changedProps} />);

  const states = listNativeChildren().map((child) => (previousChildren.includes(child) ? 'kept' : 'new'));
  expect(states.indexOf('new')).toBeGreaterThan(states.lastIndexOf('kept'));
});

test('a covered map is unmounted on Android only', () => {
  jest.mocked(useIsFocused).mockReturnValue(false);

  screen.rerender(<NativeMapCanvas {...props} />);

  expect(screen.toJSON() === null).toBe(Platform.OS === 'android');
});
