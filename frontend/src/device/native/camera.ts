import { File } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { PhotoCaptureResult } from '../screen-adapters';
import { resizePhoto } from './photo-resize';

export async function capturePhoto(): Promise<PhotoCaptureResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  // Full quality, so that only `resizePhoto` compresses the picture.
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'], quality: 1 });
  const originalUri = assets?.[0]?.uri;
  if (!originalUri) return { status: 'cancelled' };

  const temporaryUri = await resizePhoto(originalUri);
  new File(originalUri).delete();
  return { status: 'captured', temporaryUri };
}
