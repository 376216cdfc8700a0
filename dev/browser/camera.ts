import { resizePhoto } from '@stammweg/frontend/src/device/native/photo-resize';
import type { PhotoCaptureResult } from '@stammweg/frontend/src/device/screen-adapters';
import { chooseFile } from './file-chooser';

/**
 * Stands in for the camera with a file chooser, which is refused when the site's camera permission is blocked.
 * An undecided permission opens the chooser, because a computer without a camera can never grant it.
 */
export async function capturePhoto(): Promise<PhotoCaptureResult> {
  const permission = await navigator.permissions.query({ name: 'camera' });
  if (permission.state === 'denied') return { status: 'denied' };

  const file = await chooseFile('image/*');
  if (!file) return { status: 'cancelled' };

  const sourceUri = URL.createObjectURL(file);
  try {
    return { status: 'captured', temporaryUri: await resizePhoto(sourceUri) };
  } finally {
    URL.revokeObjectURL(sourceUri);
  }
}
