import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { imageCapture } from '../imageCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = { current: null };
const size = { widthPx: 1080, heightPx: 1350 };

it('requests a PNG in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue('file:///cache/a.png');

  await imageCapture.capturePng(view, size);

  expect(captureRef).toHaveBeenLastCalledWith(view, {
    format: 'png',
    result: 'tmpfile',
    ...Platform.select({
      ios: { width: 360, height: 450 },
      android: { width: 1080, height: 1350 },
    }),
  });
});

it.each(['/cache/a.png', 'file:///cache/a.png'])('returns a file URI for %s', async (result) => {
  captureRef.mockResolvedValue(result);

  expect(await imageCapture.capturePng(view, size)).toBe('file:///cache/a.png');
});
