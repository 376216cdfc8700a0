import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import MapView, { Marker } from 'react-native-maps';
import { AndroidDatePicker } from '../src/device/native/AndroidDatePicker';
import { nativeScreenAdapters } from '../src/device/native/screen-adapters';
import type { MapCanvasProps } from '../src/device/screen-adapters';

jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { capturePhoto, dialPhoneNumber, readPosition, MapCanvas } = nativeScreenAdapters;

afterEach(() => jest.clearAllMocks());

test('the camera stays closed when its permission is denied', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await capturePhoto()).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a phone number is dialled without separators or a bracketed trunk prefix', async () => {
  await dialPhoneNumber('+49 (0) 30 / 23125-100');

  expect(openURL).toHaveBeenCalledWith('tel:+493023125100');
});

describe('readPosition', () => {
  const options = { mayRequestPermission: false, timeoutMs: 1 };

  test('does not prompt without mayRequestPermission', async () => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted: false });

    expect(await readPosition(options)).toEqual({ status: 'denied' });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns the last recent fix after the timeout', async () => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted: true });
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
    jest
      .mocked(Location.getLastKnownPositionAsync)
      .mockResolvedValue({ coords: { latitude: 49, longitude: 13 } });

    expect(await readPosition(options)).toEqual({ status: 'found', position: { lat: 49, lng: 13 } });
  });
});

describe('the Android date picker', () => {
  const props = { label: 'Start', value: '2027-03-28', language: 'en' as const, onDismiss: jest.fn() };

  test('reports the local day that was picked', () => {
    const onSelect = jest.fn();
    render(<AndroidDatePicker {...props} onSelect={onSelect} />);

    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, new Date(2027, 3, 1));

    expect(onSelect).toHaveBeenCalledWith('2027-04-01');
  });

  test('does not reopen when its parent renders again', () => {
    render(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

    screen.rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('the map', () => {
  const position = { lat: 49, lng: 13 };
  const props: MapCanvasProps = {
    accessibilityLabel: 'Map',
    layer: 'road',
    markers: [{ id: 'site', position, title: 'Müllerschlag', kind: 'harvestSite' }],
    routes: [],
    focusPositions: [position],
    isInteractive: true,
    onMapPress: jest.fn(),
    onMarkerPress: jest.fn(),
  };
  const fitToCoordinates = jest.fn();
  const reportLayout = () =>
    fireEvent(screen.getByLabelText('Map'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });

  beforeEach(() => {
    render(<MapCanvas {...props} />, { createNodeMock: () => ({ fitToCoordinates }) });
    fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  });

  test('is not fitted before it has a size', () => {
    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('is fitted once while focusPositions keeps its values', () => {
    reportLayout();

    screen.rerender(<MapCanvas {...props} focusPositions={[{ ...position }]} />);

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('does not report a press on a marker as a press on the map', () => {
    const event = { nativeEvent: { action: 'marker-press', coordinate: { latitude: 49, longitude: 13 } } };

    fireEvent.press(screen.UNSAFE_getByType(Marker), event);
    fireEvent.press(screen.UNSAFE_getByType(MapView), event);

    expect(props.onMarkerPress).toHaveBeenCalledWith('site');
    expect(props.onMapPress).not.toHaveBeenCalled();
  });
});
