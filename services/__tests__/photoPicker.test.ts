import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { clearTemporaryFiles } from '../files';
import { photoPicker } from '../photoPicker';
import { describeOnPlatform } from './platforms';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const image = { saveAsync: jest.fn(), release: jest.fn() };
const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };

function selectPhotos(...sizes) {
  const assets = sizes.map(([width, height]) => ({ uri: 'file:///picked.heic', width, height }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => {
  jest.resetAllMocks();
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImageManipulator.manipulate.mockReturnValue(context);
  image.saveAsync.mockResolvedValue({ uri: 'file:///saved.jpg' });
  selectPhotos([800, 600]);
});

it('limits the selection to the given count', async () => {
  await photoPicker.pickPhotos(3);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

it('drops photos beyond the count when the picker ignores the limit', async () => {
  selectPhotos([1, 1], [1, 1], [1, 1]);

  expect((await photoPicker.pickPhotos(2)).uris).toHaveLength(2);
});

it('does not open the picker for a count of 0, which it reads as unlimited', async () => {
  await photoPicker.pickPhotos(0);

  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

it('re-encodes a small photo as JPEG without enlarging it', async () => {
  const result = await photoPicker.pickPhotos(1);

  expect(result).toEqual({ ok: true, uris: ['file:///saved.jpg'] });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(context.resize).not.toHaveBeenCalled();
});

it('scales the longer edge of a large photo to 1,600 px', async () => {
  selectPhotos([4032, 3024], [3024, 4032]);

  await photoPicker.pickPhotos(2);

  expect(context.resize.mock.calls).toEqual([[{ width: 1600 }], [{ height: 1600 }]]);
});

it('returns no photo when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(1)).toEqual({ ok: true, uris: [] });
});

it('reports a photo that cannot be saved', async () => {
  image.saveAsync.mockRejectedValue(new Error('No space left'));

  expect(await photoPicker.pickPhotos(1)).toEqual({ ok: false, reason: 'failed' });
});

describe('the picker’s full-size copies', () => {
  let copies;

  beforeEach(() => {
    copies = ['a.heic', 'b.heic'].map((name) => new File(Paths.cache, 'ImagePicker', name));
    for (const copy of copies) copy.create({ intermediates: true, overwrite: true });
    const assets = copies.map(({ uri }) => ({ uri, width: 800, height: 600 }));
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  });

  it('are deleted, including those beyond the count', async () => {
    await photoPicker.pickPhotos(1);

    expect(copies.map((copy) => copy.exists)).toEqual([false, false]);
  });

  it('are deleted when downscaling fails', async () => {
    image.saveAsync.mockRejectedValue(new Error('No space left'));

    await photoPicker.pickPhotos(2);

    expect(copies.map((copy) => copy.exists)).toEqual([false, false]);
  });

  it('are deleted after picking one picture', async () => {
    await photoPicker.pickPicture('library');

    expect(copies[0].exists).toBe(false);
  });

  it('are deleted at launch after an interrupted pick', () => {
    clearTemporaryFiles();

    expect(copies.map((copy) => copy.exists)).toEqual([false, false]);
  });
});

describe('pickPicture', () => {
  it('scales the longer edge to 2,048 px and returns the saved size', async () => {
    selectPhotos([4032, 3024]);
    image.saveAsync.mockResolvedValue({ uri: 'file:///saved.jpg', width: 2048, height: 1536 });

    const { picture } = await photoPicker.pickPicture('library');

    expect(context.resize).toHaveBeenCalledWith({ width: 2048 });
    expect(picture).toEqual({ uri: 'file:///saved.jpg', widthPx: 2048, heightPx: 1536 });
  });

  it('saves in a format that keeps transparency', async () => {
    await photoPicker.pickPicture('library');

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'webp' }));
  });

  it('refuses a huge picture without decoding it', async () => {
    selectPhotos([16320, 12240]);

    expect(await photoPicker.pickPicture('library')).toEqual({ ok: false, reason: 'tooLarge' });
    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  });

  it('accepts the photo of a 50 megapixel camera', async () => {
    selectPhotos([8192, 6144]);

    expect((await photoPicker.pickPicture('library')).ok).toBe(true);
  });

  it('reports a picture that cannot be decoded', async () => {
    ImageManipulator.manipulate.mockReturnValue({
      ...context,
      renderAsync: () => Promise.reject(new Error('Corrupted image data')),
    });

    expect(await photoPicker.pickPicture('library')).toEqual({ ok: false, reason: 'failed' });
  });

  it('returns no picture when the user leaves the camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPicture('camera')).toEqual({ ok: true, picture: null });
  });

  it('reports a refused camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect((await photoPicker.pickPicture('camera')).reason).toBe('permissionDenied');
  });
});

describeOnPlatform('ios', () => {
  it('reports a refused permission', async () => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.pickPhotos(1)).toEqual({ ok: false, reason: 'permissionDenied' });
  });

  it.each([
    ['denied', true],
    ['undetermined', false],
  ])('maps the status %s to isPermissionDenied %s', async (status, expected) => {
    ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status });

    expect(await photoPicker.isPermissionDenied()).toBe(expected);
  });
});

describeOnPlatform('android', () => {
  it('requests no permission, since the manifest declares none for storage', async () => {
    await photoPicker.pickPhotos(1);

    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    expect(await photoPicker.isPermissionDenied()).toBe(false);
  });
});
