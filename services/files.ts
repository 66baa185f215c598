import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { Files } from '.';

function getTemporaryDirectory() {
  return new Directory(Paths.cache, 'transfers');
}

/** The file's directory exists; the file may not. */
export function getTemporaryFile(name: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name);
}

/**
 * Call at launch. A shared file cannot be deleted sooner: the receiving app reads it later.
 * expo-image-picker's directory holds full-size copies if the app was stopped during a pick.
 */
export function clearTemporaryFiles(): void {
  for (const directory of [getTemporaryDirectory(), new Directory(Paths.cache, 'ImagePicker')]) {
    try {
      directory.delete();
    } catch {
      // The directory does not exist until its first use.
    }
  }
}

export const files: Files = {
  async create(name) {
    const file = getTemporaryFile(name);
    file.create({ overwrite: true });
    return file.uri;
  },
  async appendText(uri, text) {
    new File(uri).write(text, { append: true });
  },
  async getSize(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`File "${uri}" does not exist`);
    return file.size;
  },
  async readBytes(uri, offset, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  async remove(uri) {
    try {
      new File(uri).delete();
    } catch {
      // The system clears the cache directory when it needs the space.
    }
  },
};
