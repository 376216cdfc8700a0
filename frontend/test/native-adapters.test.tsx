import { gunzipSync } from 'node:zlib';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { AndroidDatePicker } from '../src/device/native/AndroidDatePicker';
import { portableServiceAdapters } from '../src/device/native/portable-adapters';
import { nativeScreenAdapters } from '../src/device/native/screen-adapters';

jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('../src/device/native/photo-resize', () => ({
  resizePhoto: async (uri: string) => `${uri}.resized`,
}));

const { capturePhoto, dialPhoneNumber, readPosition, recoverInterruptedCapture } = nativeScreenAdapters;

afterEach(() => jest.clearAllMocks());

describe('the camera', () => {
  /** Opens the camera for `orderId` and never returns from it, as when the process is killed. */
  async function interruptCapture(orderId: string, fileContent: string) {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
    await new Promise<void>((resolve) => {
      jest.mocked(launchCameraAsync).mockImplementation(() => new Promise(() => resolve()));
      void capturePhoto(orderId);
    });
    const file = new File(Paths.cache, 'ImagePicker', `${orderId}.jpg`);
    file.create({ intermediates: true });
    file.write(fileContent);
    return file.uri;
  }

  test('stays closed when its permission is denied', async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

    expect(await capturePhoto('order-1')).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('recovers the photo of an interrupted capture', async () => {
    const uri = await interruptCapture('order-1', 'jpeg');

    expect(await recoverInterruptedCapture()).toEqual({ orderId: 'order-1', temporaryUri: `${uri}.resized` });
  });

  test('recovers a photo only once', async () => {
    await interruptCapture('order-1', 'jpeg');
    await recoverInterruptedCapture();

    expect(await recoverInterruptedCapture()).toBeNull();
  });

  test("does not recover an earlier order's photo after a capture without one", async () => {
    await interruptCapture('order-1', 'jpeg');
    await interruptCapture('order-2', '');

    expect(await recoverInterruptedCapture()).toBeNull();
  });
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

describe('a gzip request body', () => {
  const TEXT = '{"name":"Müllerschlag"}';

  if (Platform.OS === 'android') {
    test('stays text, for React Native to compress', () => {
      expect(portableServiceAdapters.createGzipBody(TEXT)).toBe(TEXT);
    });
  } else {
    test('is compressed UTF-8', () => {
      expect(String(gunzipSync(portableServiceAdapters.createGzipBody(TEXT)))).toBe(TEXT);
    });
  }
});
