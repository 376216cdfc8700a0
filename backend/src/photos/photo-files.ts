import { mkdir, open, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Both ids must be validated UUIDs. The first level keeps directories small. */
export function buildPhotoFilePath(mediaDirectory: string, orderId: string, photoId: string): string {
  return path.join(mediaDirectory, 'photos', orderId.slice(0, 2), orderId, `${photoId}.jpg`);
}

async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory, and NTFS journals directory entries itself.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Returns once the file and its directory entries are on disk. A file is served only after its row has
 * committed, so a partial file from a crash is never read, and the resend overwrites it.
 */
export async function writePhotoFile(
  mediaDirectory: string,
  { orderId, photoId }: { orderId: string; photoId: string },
  jpeg: Buffer,
): Promise<void> {
  const filePath = buildPhotoFilePath(mediaDirectory, orderId, photoId);
  await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
  await writeFile(filePath, jpeg, { mode: 0o600, flush: true });
  for (let entry = filePath; entry !== mediaDirectory; entry = path.dirname(entry)) {
    await flushDirectory(path.dirname(entry));
  }
}
