import type { FileStore } from '@stammweg/frontend/src/device/service-adapters';

/** One object URL per file, because each keeps its file in memory until it is revoked. */
const objectUrlsByPath = new Map<string, string>();

/** The directory is flat: a file's name is its URL-encoded relative path. */
async function getDocumentsDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('documents', { create: true });
}

function ignoreMissingFile(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function revokeObjectUrl(relativePath: string): void {
  const objectUrl = objectUrlsByPath.get(relativePath);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlsByPath.delete(relativePath);
}

async function readFile(relativePath: string): Promise<File> {
  const directory = await getDocumentsDirectory();
  const handle = await directory.getFileHandle(encodeURIComponent(relativePath));
  return handle.getFile();
}

async function writeBlob(relativePath: string, content: Blob): Promise<void> {
  const directory = await getDocumentsDirectory();
  const handle = await directory.getFileHandle(encodeURIComponent(relativePath), { create: true });
  await content.stream().pipeTo(await handle.createWritable());
  revokeObjectUrl(relativePath);
}

/** Stands in for the documents directory with the origin private file system. */
export const browserFileStore: FileStore = {
  async importFile(sourceUri, relativePath) {
    const response = await fetch(sourceUri);
    await writeBlob(relativePath, await response.blob());
  },
  writeFile: (relativePath, bytes) => writeBlob(relativePath, new Blob([bytes.slice()])),
  async getFileUri(relativePath) {
    const file = await readFile(relativePath).catch(ignoreMissingFile);
    if (!file) return null;
    const objectUrl = objectUrlsByPath.get(relativePath) ?? URL.createObjectURL(file);
    objectUrlsByPath.set(relativePath, objectUrl);
    return objectUrl;
  },
  async appendJpegToForm(form, fieldName, relativePath) {
    form.append(fieldName, new File([await readFile(relativePath)], 'photo.jpg', { type: 'image/jpeg' }));
  },
  async deleteFile(relativePath) {
    const directory = await getDocumentsDirectory();
    await directory.removeEntry(encodeURIComponent(relativePath)).catch(ignoreMissingFile);
    revokeObjectUrl(relativePath);
  },
};
