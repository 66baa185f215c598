import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '.';
import { getTemporaryFile } from './files';

// Resolved on each use, and never stored: iOS moves the app's container on each update.
function getPhotoDirectory() {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(name: string) {
  return new File(getPhotoDirectory(), name);
}

async function addPhoto(temporaryUri: string, name: string) {
  getPhotoDirectory().create({ idempotent: true });
  await new File(temporaryUri).move(getPhotoFile(name));
}

export const photoFiles: PhotoFiles = {
  getUri: (name) => getPhotoFile(name).uri,
  add: addPhoto,
  async remove(name) {
    const file = getPhotoFile(name);
    if (file.exists) file.delete();
  },
  async listNames() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  getSize: async (name) => getPhotoFile(name).size,
  readBase64: (name) => getPhotoFile(name).base64(),
  async writeBase64(name, base64) {
    const temporaryFile = getTemporaryFile(name);
    temporaryFile.write(base64, { encoding: 'base64' });
    await addPhoto(temporaryFile.uri, name);
  },
};
