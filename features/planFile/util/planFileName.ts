import { fileTypes } from '~/lib/fileTypes';

const fallbackBaseName = 'Sunpitch';

/** Reserved by a file system or in a URI, or able to hide or reorder the extension. */
const unsafeCharacters =
  /[\u0000-\u001f\u007f-\u009f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069"#%*/:<>?[\\\]^`{|}]/g;
const loneSurrogates = /[\ud800-\udfff]/gu;
const windowsDeviceName = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A name of at most 60 UTF-16 code units stays below the usual limit of 255 bytes. */
export function getPlanFileName(planName: string): string {
  const baseName = planName
    .replace(unsafeCharacters, ' ')
    .replace(loneSurrogates, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+|[ .]+$/g, '')
    .replace(windowsDeviceName, '$1_');
  return `${baseName || fallbackBaseName}.${fileTypes.planFile.extension}`;
}
