import { File, Paths } from 'expo-file-system';

import { clearTemporaryFiles, files } from '../files';
import { photoFiles } from '../photoFiles';

// jest-expo backs expo-file-system with the in-memory file system that the package ships.

describe('files', () => {
  it('reads a range of the appended text', async () => {
    const uri = await files.create('range.txt');
    await files.appendText(uri, 'tent ');
    await files.appendText(uri, '天幕');

    const bytes = await files.readBytes(uri, 5, 100);

    expect(new TextDecoder().decode(bytes)).toBe('天幕');
  });

  it('creates a file in the cache directory under its own name', async () => {
    const uri = await files.create('中秋 團露.campplan');

    expect(uri.startsWith(Paths.cache.uri)).toBe(true);
    expect(new File(uri).name).toBe('中秋 團露.campplan');
  });

  it('empties an earlier file of the same name', async () => {
    await files.appendText(await files.create('twice.txt'), 'old');

    expect(await files.getSize(await files.create('twice.txt'))).toBe(0);
  });

  it('rejects the size of a removed file', async () => {
    const uri = await files.create('removed.txt');

    await files.remove(uri);

    await expect(files.getSize(uri)).rejects.toThrow('does not exist');
  });

  it('ignores the removal of a missing file', async () => {
    await expect(files.remove(`${Paths.cache.uri}missing`)).resolves.toBeUndefined();
  });

  it('clears the files of an earlier launch', async () => {
    const uri = await files.create('earlier.txt');

    clearTemporaryFiles();

    expect(new File(uri).exists).toBe(false);
  });
});

describe('photoFiles', () => {
  it('lists no names before the first photo', async () => {
    expect(await photoFiles.listNames()).toEqual([]);
  });

  it('moves a picked photo into the document directory', async () => {
    const temporaryUri = await files.create('picked.jpg');

    await photoFiles.add(temporaryUri, 'added.jpg');

    expect(new File(Paths.document, 'photos', 'added.jpg').uri).toBe(
      photoFiles.getUri('added.jpg'),
    );
    expect(await photoFiles.listNames()).toContain('added.jpg');
    expect(new File(temporaryUri).exists).toBe(false);
  });

  it('stores base64 as bytes and reads it back', async () => {
    await photoFiles.writeBase64('bytes.jpg', '/9j/');

    expect([...(await new File(photoFiles.getUri('bytes.jpg')).bytes())]).toEqual([255, 216, 255]);
    expect(await photoFiles.getSize('bytes.jpg')).toBe(3);
    expect(await photoFiles.readBase64('bytes.jpg')).toBe('/9j/');
  });

  it('removes a photo, and ignores a second removal', async () => {
    await photoFiles.writeBase64('removed.jpg', '/9j/');

    await photoFiles.remove('removed.jpg');
    await photoFiles.remove('removed.jpg');

    expect(await photoFiles.listNames()).not.toContain('removed.jpg');
  });
});
