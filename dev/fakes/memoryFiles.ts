import type { Files, PhotoFiles } from '~/services';

function getOrThrow<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`File "${key}" does not exist`);
  return value;
}

export interface MemoryFiles extends Files {
  contents: Map<string, Uint8Array>;
  /** Makes every write reject, as a full disk does. */
  isFull: boolean;
  /** The total that `readBytes` has returned. */
  readByteCount: number;
  /** Stores a file as if it came from outside the app, and returns its URI. */
  add(content: string | Uint8Array): string;
  getText(uri: string): string;
}

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, Uint8Array>();
  let addedCount = 0;

  function writeFile(uri: string, bytes: Uint8Array) {
    if (files.isFull) throw new Error(`Simulated write failure for file "${uri}"`);
    contents.set(uri, bytes);
  }

  const files: MemoryFiles = {
    contents,
    isFull: false,
    readByteCount: 0,
    add(content) {
      const uri = `file:///cache/received/${++addedCount}`;
      contents.set(uri, typeof content === 'string' ? new TextEncoder().encode(content) : content);
      return uri;
    },
    getText: (uri) => new TextDecoder().decode(getOrThrow(contents, uri)),
    async create(name) {
      const uri = `file:///cache/${name}`;
      writeFile(uri, new Uint8Array());
      return uri;
    },
    async appendText(uri, text) {
      const existingBytes = getOrThrow(contents, uri);
      const addedBytes = new TextEncoder().encode(text);
      const bytes = new Uint8Array(existingBytes.length + addedBytes.length);
      bytes.set(existingBytes);
      bytes.set(addedBytes, existingBytes.length);
      writeFile(uri, bytes);
    },
    getSize: async (uri) => getOrThrow(contents, uri).length,
    async readBytes(uri, offset, byteCount) {
      const bytes = getOrThrow(contents, uri).slice(offset, offset + byteCount);
      files.readByteCount += bytes.length;
      return bytes;
    },
    remove: async (uri) => void contents.delete(uri),
  };
  return files;
}

export interface MemoryPhotoFiles extends PhotoFiles {
  /** Base64 content by file name. A picked photo's content is its temporary URI. */
  contents: Map<string, string>;
  /** Counts every attempted `add` and `writeBase64`. */
  writeCount: number;
  /** Decides whether the write with this zero-based index rejects. */
  shouldFailWrite: (writeIndex: number) => boolean;
}

export function createMemoryPhotoFiles(): MemoryPhotoFiles {
  const contents = new Map<string, string>();
  const photoFiles: MemoryPhotoFiles = {
    contents,
    writeCount: 0,
    shouldFailWrite: () => false,
    getUri: (name) => `file:///documents/photos/${name}`,
    add: (temporaryUri, name) => photoFiles.writeBase64(name, btoa(temporaryUri)),
    remove: async (name) => void contents.delete(name),
    listNames: async () => [...contents.keys()],
    getSize: async (name) => atob(getOrThrow(contents, name)).length,
    readBase64: async (name) => getOrThrow(contents, name),
    async writeBase64(name, base64) {
      if (photoFiles.shouldFailWrite(photoFiles.writeCount++)) {
        throw new Error(`Simulated write failure for photo "${name}"`);
      }
      contents.set(name, base64);
    },
  };
  return photoFiles;
}
