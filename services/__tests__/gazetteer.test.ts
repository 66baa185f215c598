import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { gazetteer } from '../gazetteer';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

function mockLocalUri(localUri) {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });
}

it('reads the asset’s local file as text', async () => {
  const file = new File(Paths.cache, 'gazetteer.tsv');
  file.create();
  file.write('尖石鄉\tTW.J\n');
  mockLocalUri(file.uri);

  expect(await gazetteer.readIndex()).toBe('尖石鄉\tTW.J\n');
});

it('rejects when the asset has no local file', async () => {
  mockLocalUri(null);

  await expect(gazetteer.readIndex()).rejects.toThrow('has no localUri');
});
