const timestampKeys = ['createdAt', 'updatedAt', 'time'];

/** Gives a timestamp with a space or a ±hhmm offset its standard form. */
function normalizeTimestamp(key: string, value: unknown): unknown {
  if (typeof value !== 'string' || !timestampKeys.includes(key)) return value;
  return value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/**
 * Parses a file from outside the app. Undefined when `bytes` is not UTF-8 JSON. `mapValue` is
 * applied to every value, as a reviver is.
 */
export function parseJsonBytes(bytes: Uint8Array, mapValue = (value: unknown) => value): unknown {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return JSON.parse(text, (key, value) => mapValue(normalizeTimestamp(key, value)));
  } catch {
    return undefined;
  }
}
