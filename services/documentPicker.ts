import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '.';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // Unfiltered, because chat and cloud apps assign arbitrary MIME types to unknown extensions.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0]?.uri ?? null;
  },
};
