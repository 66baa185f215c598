import { readFileSync } from 'node:fs';

import type { Town } from '~/features/gazetteer/util/indexFormat';

export interface SourceTown extends Town {
  /** Every text that finds the town. */
  searchNames: string[];
  /** An index of `sections.towns`. */
  tier: 0 | 1 | 2;
  /** Orders the namesakes of one tier, highest first. */
  prominence: number;
}

export interface SourceArea {
  code: string;
  englishName: string;
  chineseName: string;
  /** Texts that find the area, besides its names. */
  aliases: string[];
}

/** Reads at run time, since `tsc` would infer a type from megabytes of imported JSON. */
export function readPackageJson<Content>(modulePath: string): Content {
  return JSON.parse(readFileSync(require.resolve(modulePath), 'utf8'));
}
