import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Gazetteer } from '~/services';

const indexPath = path.join(__dirname, '../../assets/gazetteer.tsv');

/** Reads the real index through Node, so only tests and benchmarks can load this module. */
export function createFakeGazetteer() {
  const gazetteer = {
    readCount: 0,
    shouldFail: false,
    async readIndex() {
      gazetteer.readCount++;
      if (gazetteer.shouldFail) throw new Error(`Simulated read failure for "${indexPath}"`);
      return readFileSync(indexPath, 'utf8');
    },
  };
  return gazetteer satisfies Gazetteer;
}
