import { readFile } from 'node:fs/promises';

import { tap } from './preview';

/** Taps the button that opens a picker, which in the preview is the browser's file chooser. */
export async function pickFiles(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, buttonName);
  await (await chooser).setFiles(files);
}

/** Picks one document with this content. */
export async function pickFile(page, buttonName, content) {
  const file = { name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await pickFiles(page, buttonName, [file]);
}

/** Taps the button that opens the share sheet, which in the preview is a download. */
export async function shareFile(page, buttonName) {
  const pendingDownload = page.waitForEvent('download');
  await tap(page, buttonName);
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
