import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { InterruptedCapture, PhotoCaptureResult } from '../screen-adapters';
import { resizePhoto } from './photo-resize';

/** Holds the order's id while the camera is open. */
const OPEN_CAPTURE_KEY = 'openCaptureOrderId';

/**
 * Lists the files that expo-image-picker has handed to the camera app. Its `getPendingResultAsync` knows them
 * only if Android destroyed the activity, and not if it killed the process.
 */
function listCameraFiles(): File[] {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

async function clearOpenCapture(): Promise<void> {
  await AsyncStorage.removeItem(OPEN_CAPTURE_KEY);
  for (const file of listCameraFiles()) file.delete();
}

export async function capturePhoto(orderId: string): Promise<PhotoCaptureResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  // A leftover file would otherwise be recovered for this order.
  await clearOpenCapture();
  await AsyncStorage.setItem(OPEN_CAPTURE_KEY, orderId);
  try {
    // Full quality, so that only `resizePhoto` compresses the picture.
    const { assets } = await launchCameraAsync({ mediaTypes: ['images'], quality: 1 });
    const originalUri = assets?.[0]?.uri;
    if (!originalUri) return { status: 'cancelled' };

    const temporaryUri = await resizePhoto(originalUri);
    new File(originalUri).delete();
    return { status: 'captured', temporaryUri };
  } finally {
    await clearOpenCapture();
  }
}

export async function recoverInterruptedCapture(): Promise<InterruptedCapture | null> {
  const orderId = await AsyncStorage.getItem(OPEN_CAPTURE_KEY);
  if (orderId === null) return null;
  try {
    // The file stays empty if the user left the camera without a photo.
    const original = listCameraFiles().find(({ size }) => size > 0);
    return original ? { orderId, temporaryUri: await resizePhoto(original.uri) } : null;
  } finally {
    await clearOpenCapture();
  }
}
