import type { Files } from '~/services';

import { maxLineBytes, type BackupResult } from '../model/backup';
import { createBackupParser, type Line } from '../util/backupParser';
import { createProgressReporter, type TransferOptions } from './progressReporter';

const lineFeed = 0x0a;
const chunkByteCount = 1024 * 1024;

function* splitLines(chunk: Uint8Array, chunkOffset: number): Generator<Line> {
  let start = 0;
  while (start < chunk.length) {
    const lineFeedIndex = chunk.indexOf(lineFeed, start);
    const isTerminated = lineFeedIndex >= 0;
    const end = isTerminated ? lineFeedIndex : chunk.length;
    yield { bytes: chunk.subarray(start, end), offset: chunkOffset + start, isTerminated };
    start = end + 1;
  }
}

/** The whole lines that start at `offset`. A line above the limit is cut one byte past it. */
async function readChunk(files: Files, uri: string, offset: number): Promise<Uint8Array> {
  let bytes = await files.readBytes(uri, offset, chunkByteCount);
  const isLongLine = bytes.length === chunkByteCount && !bytes.includes(lineFeed);
  if (isLongLine) bytes = await files.readBytes(uri, offset, maxLineBytes + 1);
  return bytes.subarray(0, bytes.lastIndexOf(lineFeed) + 1 || bytes.length);
}

/** Validates the whole file and stores nothing. Never rejects; an abort gives `unreadable`. */
export async function readBackup(
  files: Files,
  uri: string,
  options: TransferOptions,
): Promise<BackupResult> {
  const reportProgress = createProgressReporter(options);
  const parser = createBackupParser();
  try {
    const fileByteCount = await files.getSize(uri);
    let offset = 0;
    for (;;) {
      const chunk = await readChunk(files, uri, offset);
      if (chunk.length === 0) return parser.getResult();
      for (const line of splitLines(chunk, offset)) {
        const refusal = parser.addLine(line);
        if (refusal) return refusal;
        await reportProgress(line.offset / fileByteCount);
      }
      offset += chunk.length;
    }
  } catch {
    return { ok: false, reason: 'unreadable' };
  }
}
