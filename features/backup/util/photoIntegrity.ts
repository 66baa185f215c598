const base64Pattern = /^[A-Za-z0-9+/]*={0,2}$/;

// ITU-T T.81, table B.1.
const startOfImage = 0xffd8;
const startOfScan = 0xffda;
const endOfImage = 0xffd9;
const minMarker = 0xffc0;

/** The decoded size of valid `base64`. */
export function getDecodedByteCount(base64: string): number {
  return (base64.length / 4) * 3 - base64.slice(-2).replace(/[^=]/g, '').length;
}

/** Checks the chain of segments up to the scan, and the closing marker. The scan is not decoded. */
function hasJpegStructure(base64: string): boolean {
  /** NaN beyond the end. */
  function readUint16(offset: number) {
    const start = Math.floor(offset / 3) * 4;
    const bytes = atob(base64.slice(start, start + 8)).slice(offset % 3);
    return bytes.charCodeAt(0) * 256 + bytes.charCodeAt(1);
  }

  if (readUint16(0) !== startOfImage) return false;
  let offset = 2;
  while (readUint16(offset) >= minMarker && readUint16(offset) !== startOfScan) {
    offset += 2 + (readUint16(offset + 2) || 0);
  }
  return (
    readUint16(offset) === startOfScan && readUint16(getDecodedByteCount(base64) - 2) === endOfImage
  );
}

/** A version 1 backup has no `byteCount`, so there a cut inside the scan goes undetected. */
export function isPhotoIntact({ base64, byteCount }: { base64: string; byteCount?: number }) {
  // Not z.base64(), which decodes the whole photo to validate it.
  if (base64.length % 4 !== 0 || !base64Pattern.test(base64)) return false;
  return byteCount === undefined
    ? hasJpegStructure(base64)
    : getDecodedByteCount(base64) === byteCount;
}
