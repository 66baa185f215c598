import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it.each([
  ['image', 'image/png', 'public.png'],
  ['planFile', 'application/octet-stream', 'app.sunpitch.campplan'],
  ['backup', 'application/octet-stream', 'app.sunpitch.campbackup'],
])('shares the type %s as %s and %s', async (fileType, mimeType, UTI) => {
  await sharing.shareFile('file:///cache/file', fileType);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/file', { mimeType, UTI });
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Midsummer');

  expect(share).toHaveBeenCalledWith({ message: 'Midsummer' });
});
