import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import { fileTypes, genericMimeType } from '~/lib/fileTypes';

import type { SharedFileType, Sharing } from '.';

// Not application/json: a receiving app would then append ".json" to the name.
const optionsByFileType: Record<SharedFileType, SharingOptions> = {
  image: { mimeType: 'image/png', UTI: 'public.png' },
  planFile: { mimeType: genericMimeType, UTI: fileTypes.planFile.uti },
  backup: { mimeType: genericMimeType, UTI: fileTypes.backup.uti },
};

export const sharing: Sharing = {
  shareFile: (uri, fileType) => shareAsync(uri, optionsByFileType[fileType]),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
