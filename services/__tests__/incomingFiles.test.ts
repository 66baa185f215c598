import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { createIncomingFiles } from '../incomingFiles';
import { describeOnPlatform } from './platforms';

jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

beforeEach(() => {
  jest.clearAllMocks();
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
});

function createSource(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write('content');
  return file;
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Resolves to the text of each delivered file, or null for a failed copy. */
async function receiveUrl(url, { isLaunch = false } = {}) {
  const uris = [];
  if (isLaunch) Linking.getInitialURL.mockResolvedValue(url);
  createIncomingFiles().subscribe((uri) => uris.push(uri));
  if (!isLaunch) Linking.addEventListener.mock.calls[0][1]({ url });
  await flushPromises();
  return uris.map((uri) => uri && new File(uri).textSync());
}

it('ignores a link that is not a file', async () => {
  expect(await receiveUrl('sunpitch://expo-development-client/?url=x')).toEqual([]);
});

it('asks for the launch URL only for the first subscriber', () => {
  const incomingFiles = createIncomingFiles();

  incomingFiles.subscribe(() => {})();
  incomingFiles.subscribe(() => {});

  expect(Linking.getInitialURL).toHaveBeenCalledTimes(1);
});

describeOnPlatform('ios', () => {
  const inboxUri = 'file:///mock/document/Inbox/Lake.campplan';

  it.each([true, false])('delivers an opened file (isLaunch: %s)', async (isLaunch) => {
    createSource(inboxUri);

    expect(await receiveUrl(inboxUri, { isLaunch })).toEqual(['content']);
  });

  it('leaves nothing in the inbox', async () => {
    const source = createSource(inboxUri);

    await receiveUrl(inboxUri);

    expect(source.exists).toBe(false);
  });

  it('never calls getSharedPayloads, which throws without a share extension', async () => {
    await receiveUrl('sunpitch://expo-sharing');

    expect(getSharedPayloads).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  const contentUri = 'content://chat.provider/files/42';

  it.each([true, false])('delivers a viewed file (isLaunch: %s)', async (isLaunch) => {
    const source = createSource(contentUri);

    expect(await receiveUrl(contentUri, { isLaunch })).toEqual(['content']);
    expect(source.exists).toBe(true);
  });

  it('delivers a sent file and clears the payload', async () => {
    createSource(contentUri);
    getSharedPayloads.mockReturnValue([{ shareType: 'file', value: contentUri }]);

    expect(await receiveUrl('sunpitch://expo-sharing')).toEqual(['content']);
    expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
  });

  it('reports a file that cannot be copied', async () => {
    expect(await receiveUrl('content://chat.provider/expired')).toEqual([null]);
  });

  it('ignores a file URI', async () => {
    const { uri } = createSource('file:///mock/document/photos/a.jpg');

    expect(await receiveUrl(uri)).toEqual([]);
  });
});
