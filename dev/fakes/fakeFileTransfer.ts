import type {
  DocumentPicker,
  ImageCapture,
  IncomingFiles,
  PhotoPicker,
  PictureError,
  PictureSource,
  SharedFileType,
  Sharing,
} from '~/services';

import type { MemoryFiles } from './memoryFiles';

export function createFakeSharing() {
  let openSheet: { close(): void } | undefined;
  const sharing = {
    sharedFiles: [] as { uri: string; fileType: SharedFileType }[],
    sharedTexts: [] as string[],
    shouldFail: false,
    /** Keeps `shareFile` and `shareText` pending until `closeSheet`. */
    shouldStayOpen: false,
    closeSheet: () => openSheet?.close(),
    async shareFile(uri: string, fileType: SharedFileType) {
      if (sharing.shouldFail) throw new Error(`Simulated sharing failure for "${uri}"`);
      sharing.sharedFiles.push({ uri, fileType });
      if (sharing.shouldStayOpen) await new Promise<void>((close) => (openSheet = { close }));
    },
    async shareText(text: string) {
      if (sharing.shouldFail) throw new Error('Simulated text sharing failure');
      sharing.sharedTexts.push(text);
      if (sharing.shouldStayOpen) await new Promise<void>((close) => (openSheet = { close }));
    },
  };
  return sharing satisfies Sharing;
}

export function createFakeImageCapture() {
  const imageCapture = {
    captures: [] as { view: unknown; widthPx: number; heightPx: number; uri: string }[],
    shouldFail: false,
    async capturePng(...[view, size]: Parameters<ImageCapture['capturePng']>) {
      if (imageCapture.shouldFail) throw new Error('Simulated capture failure');
      const uri = `file:///cache/capture-${imageCapture.captures.length + 1}.png`;
      imageCapture.captures.push({ view: view.current, ...size, uri });
      return uri;
    },
  };
  return imageCapture satisfies ImageCapture;
}

export function createFakePhotoPicker() {
  let pickedCount = 0;
  const photoPicker = {
    /** `willDeny` is not yet denied, and becomes `denied` at the prompt. */
    permission: 'granted' as 'granted' | 'willDeny' | 'denied',
    /** How many photos the user selects, up to `maxCount`. Zero cancels. */
    selectionCount: 1,
    shouldFail: false,
    requestedMaxCounts: [] as number[],
    pictureError: null as PictureError | null,
    requestedSources: [] as PictureSource[],
    isPermissionDenied: async () => photoPicker.permission === 'denied',
    async pickPhotos(maxCount: number): ReturnType<PhotoPicker['pickPhotos']> {
      photoPicker.requestedMaxCounts.push(maxCount);
      if (photoPicker.permission !== 'granted') {
        photoPicker.permission = 'denied';
        return { ok: false, reason: 'permissionDenied' };
      }
      if (photoPicker.shouldFail) return { ok: false, reason: 'failed' };
      const length = Math.min(maxCount, photoPicker.selectionCount);
      const uris = Array.from({ length }, () => `file:///cache/picked-${++pickedCount}.jpg`);
      return { ok: true, uris };
    },
    async pickPicture(source: PictureSource): ReturnType<PhotoPicker['pickPicture']> {
      photoPicker.requestedSources.push(source);
      if (photoPicker.pictureError) return { ok: false, reason: photoPicker.pictureError };
      if (photoPicker.selectionCount === 0) return { ok: true, picture: null };
      const uri = `file:///cache/picked-${++pickedCount}.jpg`;
      return { ok: true, picture: { uri, widthPx: 2000, heightPx: 1500 } };
    },
  };
  return photoPicker satisfies PhotoPicker;
}

export function createFakeDocumentPicker(files: MemoryFiles) {
  const documentPicker = {
    /** The content of the file that the user picks. Null cancels. */
    content: null as string | Uint8Array | null,
    shouldFail: false,
    openCount: 0,
    async pickFile(): Promise<string | null> {
      documentPicker.openCount++;
      if (documentPicker.shouldFail) throw new Error('Simulated document picker failure');
      return documentPicker.content === null ? null : files.add(documentPicker.content);
    },
  };
  return documentPicker satisfies DocumentPicker;
}

export function createFakeIncomingFiles(files: MemoryFiles) {
  const pendingUris: (string | null)[] = [];
  let activeListener: ((uri: string | null) => void) | undefined;
  const incomingFiles = {
    /** Before the app is rendered, this is the file that launches it. Null is a failed copy. */
    receive(content: string | Uint8Array | null) {
      const uri = content === null ? null : files.add(content);
      if (activeListener) activeListener(uri);
      else pendingUris.push(uri);
    },
    subscribe(listener: (uri: string | null) => void) {
      activeListener = listener;
      for (const uri of pendingUris.splice(0)) listener(uri);
      return () => {
        activeListener = undefined;
      };
    },
  };
  return incomingFiles satisfies IncomingFiles;
}
