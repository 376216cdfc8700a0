import { PHOTO_FILE_FIELD } from '@stammweg/domain';
import sharp from 'sharp';
import { HubError } from '../common/errors';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_EDGE_PIXELS = 4_096;

function createFileError(code: 'unsupportedMediaType' | 'invalidInput', problem: string): HubError {
  return new HubError(code, { field: PHOTO_FILE_FIELD, message: `${PHOTO_FILE_FIELD}: ${problem}` });
}

function throwCorruptFileError(): never {
  throw createFileError('invalidInput', 'JPEG is truncated or corrupt');
}

/** Throws unless `file` is a complete JPEG of a limited size in pixels. */
export async function assertValidJpeg(file: Buffer): Promise<void> {
  // Checked first, so that an upload never reaches sharp's decoders for other formats.
  if (!file.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createFileError('unsupportedMediaType', 'Expected a JPEG');
  }
  const image = sharp(file, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwCorruptFileError);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    throw createFileError('invalidInput', `Long edge exceeds ${MAX_EDGE_PIXELS} pixels`);
  }
  await image.raw().toBuffer().catch(throwCorruptFileError);
}
