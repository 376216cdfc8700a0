import { LIMITS } from '@stammweg/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Writes a JPEG whose long edge is at most `LIMITS.photoLongEdgePixels`, and returns its temporary URI. */
export async function resizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image has its EXIF orientation applied, so its dimensions show which edge is the long one.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  if (original[longEdge] > LIMITS.photoLongEdgePixels) {
    context.resize({ [longEdge]: LIMITS.photoLongEdgePixels });
  }
  const resized = await context.renderAsync();
  try {
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoJpegQuality });
    return uri;
  } finally {
    // Each holds a native bitmap, which would otherwise stay in memory until the next garbage collection.
    for (const sharedObject of [resized, original, context]) sharedObject.release();
  }
}
