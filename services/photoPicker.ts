import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPicker } from '.';
import { downscalePhoto } from './downscalePhoto';
import { files } from './files';

// Android's system picker grants access to each chosen photo, so the app holds no permission there.
const needsPermission = Platform.OS === 'ios';

async function pickAndDownscalePhotos(maxCount: number): Promise<string[]> {
  // The picker reads a `selectionLimit` of 0 as unlimited.
  if (maxCount < 1) return [];
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  try {
    const uris = [];
    // Older Android pickers ignore the limit. One at a time, because each decodes a full-size bitmap.
    for (const asset of assets?.slice(0, maxCount) ?? []) uris.push(await downscalePhoto(asset));
    return uris;
  } finally {
    // Each asset is a full-size copy in the cache, with the original's GPS tags.
    for (const { uri } of assets ?? []) await files.remove(uri);
  }
}

export const photoPicker: PhotoPicker = {
  async isPermissionDenied() {
    if (!needsPermission) return false;
    const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
    return status === ImagePicker.PermissionStatus.DENIED;
  },
  async pickPhotos(maxCount) {
    try {
      if (needsPermission && !(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) {
        return { ok: false, reason: 'permissionDenied' };
      }
      return { ok: true, uris: await pickAndDownscalePhotos(maxCount) };
    } catch {
      return { ok: false, reason: 'failed' };
    }
  },
};
