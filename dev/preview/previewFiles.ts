import type { DocumentPicker, Files, IncomingFiles, Sharing } from '~/services';

import { chooseFiles } from './chooseFiles';

interface FileServices {
  files: Files;
  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  sharing: Sharing;
}

function downloadFile(url: string, fileName: string) {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/**
 * Files live in memory, sharing is a download, and a file dropped on the page is an incoming file.
 * `launchFileText` is the content of the file that launches the app.
 */
export function createPreviewFileServices(launchFileText: string | undefined): FileServices {
  const filesByUri = new Map<string, File>();
  let pendingLaunchText = launchFileText;

  function addFile(file: File) {
    const uri = `preview:${crypto.randomUUID()}`;
    filesByUri.set(uri, file);
    return uri;
  }

  function getFile(uri: string) {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`File "${uri}" does not exist`);
    return file;
  }

  return {
    files: {
      create: async (name) => addFile(new File([], name)),
      async appendText(uri, text) {
        filesByUri.set(uri, new File([getFile(uri), text], getFile(uri).name));
      },
      getSize: async (uri) => getFile(uri).size,
      async readBytes(uri, offset, byteCount) {
        const slice = getFile(uri).slice(offset, offset + byteCount);
        return new Uint8Array(await slice.arrayBuffer());
      },
      remove: async (uri) => void filesByUri.delete(uri),
    },
    documentPicker: {
      async pickFile() {
        const [file] = await chooseFiles({ accept: '', multiple: false });
        return file ? addFile(file) : null;
      },
    },
    incomingFiles: {
      subscribe(listener) {
        if (pendingLaunchText !== undefined) listener(addFile(new File([pendingLaunchText], '')));
        pendingLaunchText = undefined;

        function handleDrag(event: DragEvent) {
          event.preventDefault();
          const file = event.dataTransfer?.files[0];
          if (event.type === 'drop' && file) listener(addFile(file));
        }

        const controller = new AbortController();
        window.addEventListener('dragover', handleDrag, { signal: controller.signal });
        window.addEventListener('drop', handleDrag, { signal: controller.signal });
        return () => controller.abort();
      },
    },
    sharing: {
      async shareFile(uri, fileType) {
        // A captured image is a data URI, which is not in `filesByUri`.
        if (fileType === 'image') downloadFile(uri, 'Sunpitch.png');
        else downloadFile(URL.createObjectURL(getFile(uri)), getFile(uri).name);
      },
      async shareText(text) {
        downloadFile(URL.createObjectURL(new Blob([text])), 'Sunpitch.txt');
      },
    },
  };
}
