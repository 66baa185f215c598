import { Asset } from 'expo-asset';

import gazetteerModule from '~/assets/gazetteer.tsv';
import type { Gazetteer } from '~/services';

/** A browser has no app bundle, so the preview's own server sends the asset. */
export const previewGazetteer: Gazetteer = {
  async readIndex() {
    const response = await fetch(Asset.fromModule(gazetteerModule).uri);
    if (!response.ok) throw new Error(`The request for gazetteer.tsv returned ${response.status}`);
    return response.text();
  },
};
