import { File, Paths } from 'expo-file-system';
import type { FileStore } from '../service-adapters';

function resolveFile(relativePath: string): File {
  return new File(Paths.document, relativePath);
}

function prepareDestination(relativePath: string): File {
  const file = resolveFile(relativePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFileStore: FileStore = {
  async importFile(sourceUri, relativePath) {
    await new File(sourceUri).copy(prepareDestination(relativePath), { overwrite: true });
  },
  async writeFile(relativePath, bytes) {
    // If the app is killed during the write, no incomplete file remains under the final name.
    const partialFile = prepareDestination(`${relativePath}.partial`);
    partialFile.create({ overwrite: true });
    partialFile.write(bytes);
    partialFile.moveSync(resolveFile(relativePath), { overwrite: true });
  },
  async getFileUri(relativePath) {
    const file = resolveFile(relativePath);
    return file.exists ? file.uri : null;
  },
  async appendJpegToForm(form, fieldName, relativePath) {
    // React Native's XMLHttpRequest streams a `{ uri }` part from disk. The DOM types know only Blob parts.
    const part = { uri: resolveFile(relativePath).uri, name: 'photo.jpg', type: 'image/jpeg' };
    form.append(fieldName, part as unknown as Blob);
  },
  async deleteFile(relativePath) {
    const file = resolveFile(relativePath);
    if (file.exists) file.delete();
  },
};
