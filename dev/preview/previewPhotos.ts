import type { PhotoFiles, PhotoPicker } from '~/services';
import { convertPicture, downscalePhoto } from '~/services/downscalePhoto';

import { chooseFiles } from './chooseFiles';

function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*?,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Photos live in the browser's origin-private file system, so they survive a reload. */
export async function openPreviewPhotoFiles(): Promise<PhotoFiles> {
  const directory = await navigator.storage.getDirectory();
  const objectUrls = new Map<string, string>();

  async function readPhoto(name: string) {
    return (await directory.getFileHandle(name)).getFile();
  }

  async function writePhoto(sourceUri: string, name: string) {
    const blob = await (await fetch(sourceUri)).blob();
    const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
    await stream.write(blob);
    await stream.close();
    objectUrls.set(name, URL.createObjectURL(await readPhoto(name)));
  }

  for await (const name of directory.keys()) {
    objectUrls.set(name, URL.createObjectURL(await readPhoto(name)));
  }

  return {
    getUri: (name) => objectUrls.get(name) ?? 'data:,',
    add: writePhoto,
    async remove(name) {
      if (objectUrls.delete(name)) await directory.removeEntry(name);
    },
    listNames: async () => [...objectUrls.keys()],
    getSize: async (name) => (await readPhoto(name)).size,
    readBase64: async (name) => toBase64(await readPhoto(name)),
    writeBase64: (name, base64) => writePhoto(`data:image/jpeg;base64,${base64}`, name),
  };
}

async function readImage(file: File) {
  const { width, height } = await createImageBitmap(file);
  return { uri: URL.createObjectURL(file), width, height };
}

async function convertPhoto(file: File) {
  return downscalePhoto(await readImage(file));
}

export function createPreviewPhotoPicker(isDenied: boolean): PhotoPicker {
  return {
    isPermissionDenied: async () => isDenied,
    async pickPhotos(maxCount) {
      if (isDenied) return { ok: false, reason: 'permissionDenied' };
      const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
      try {
        return { ok: true, uris: await Promise.all(files.slice(0, maxCount).map(convertPhoto)) };
      } catch {
        return { ok: false, reason: 'failed' };
      }
    },
    // The file chooser stands in for the camera too.
    async pickPicture() {
      if (isDenied) return { ok: false, reason: 'permissionDenied' };
      const [file] = await chooseFiles({ accept: 'image/*', multiple: false });
      if (!file) return { ok: true, picture: null };
      try {
        return await convertPicture(await readImage(file));
      } catch {
        return { ok: false, reason: 'failed' };
      }
    },
  };
}
