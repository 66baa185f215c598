import { readFile } from 'node:fs/promises';

import { tap } from './preview';

/** Taps the button that opens the document picker, and picks a file with this content. */
export async function pickFile(page, buttonName, content) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, buttonName);
  const file = { name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

/** Taps the button that opens the share sheet, which in the preview is a download. */
export async function shareFile(page, buttonName) {
  const pendingDownload = page.waitForEvent('download');
  await tap(page, buttonName);
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
