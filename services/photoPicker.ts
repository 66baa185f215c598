import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPicker, PictureResult, PictureSource } from '.';
import { convertPicture, downscalePhoto } from './downscalePhoto';
import { files } from './files';

// Android's system picker grants access to each chosen photo, so the app holds no permission there.
const needsPermission = Platform.OS === 'ios';

async function requestPermission(source: PictureSource): Promise<boolean> {
  if (source === 'camera') return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  return !needsPermission || (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}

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

async function pickAndConvertPicture(source: PictureSource): Promise<PictureResult> {
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return { ok: true, picture: null };
  try {
    return await convertPicture(asset);
  } finally {
    await files.remove(asset.uri);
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
      if (!(await requestPermission('library'))) return { ok: false, reason: 'permissionDenied' };
      return { ok: true, uris: await pickAndDownscalePhotos(maxCount) };
    } catch {
      return { ok: false, reason: 'failed' };
    }
  },
  async pickPicture(source) {
    try {
      if (!(await requestPermission(source))) return { ok: false, reason: 'permissionDenied' };
      return await pickAndConvertPicture(source);
    } catch {
      return { ok: false, reason: 'failed' };
    }
  },
};
