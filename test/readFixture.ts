import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Files that released versions wrote. They never change: a new format version adds new ones. */
export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');
}
