import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import gazetteerModule from '~/assets/gazetteer.tsv';

import type { Gazetteer } from '.';

export const gazetteer: Gazetteer = {
  async readIndex() {
    // A release makes no request: iOS has the file in its bundle, and Android copies a resource.
    const { localUri } = await Asset.fromModule(gazetteerModule).downloadAsync();
    if (localUri === null) throw new Error('Asset "gazetteer.tsv" has no localUri');
    return new File(localUri).text();
  },
};
