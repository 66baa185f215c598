// Writes assets/gazetteer.tsv, in the format that `sections` describes: `npm run build:gazetteer`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { capitalizeKey, getCountryCode, sections } from '~/features/gazetteer/util/indexFormat';
import { getSearchKey } from '~/features/gazetteer/util/searchKey';
import { getGroundDistanceM } from '~/lib/coordinates';
import { compareCodeUnits } from '~/lib/text';

import { readTaiwan } from './readTaiwan';
import { readWorld } from './readWorld';
import type { SourceArea, SourceTown } from './source';

const outputPath = path.join(__dirname, '../../assets/gazetteer.tsv');
const maxCompressedBytes = 2_500_000;
/** About 1 km. */
const fractionDigits = 2;

function getKeys(names: readonly string[]): string[] {
  return [...new Set(names.map(getSearchKey))].filter((key) => key !== '');
}

function createTownRows(town: SourceTown): string[][] {
  return getKeys(town.searchNames).map((key) => [
    sections.towns[town.tier] + key,
    town.name === capitalizeKey(key) ? '' : town.name,
    town.areaCode,
    town.lat.toFixed(fractionDigits),
    town.lon.toFixed(fractionDigits),
  ]);
}

function createAreaRows({ code, englishName, chineseName, aliases }: SourceArea): string[][] {
  const keys = getKeys([englishName, chineseName, ...aliases]);
  return [
    [sections.areaNames + code, englishName, chineseName],
    ...keys.map((key) => [sections.areaAliases + key, code]),
  ];
}

/**
 * GeoNames repeats some townships and files Taiwan under former provinces. Its other towns there,
 * such as Taipei and Jiufen, take the county of the nearest township.
 */
function mergeTowns(townships: readonly SourceTown[], worldTowns: readonly SourceTown[]) {
  const townshipKeys = new Set(getKeys(townships.flatMap(({ searchNames }) => searchNames)));
  const otherTowns = worldTowns.flatMap((town): SourceTown[] => {
    if (getCountryCode(town.areaCode) !== 'TW') return [town];
    if (townshipKeys.has(getSearchKey(town.name))) return [];
    const { areaCode } = townships.reduce((nearest, township) =>
      getGroundDistanceM(town, township) < getGroundDistanceM(town, nearest) ? township : nearest,
    );
    return [{ ...town, areaCode, tier: 0 }];
  });
  return [...townships, ...otherTowns.sort((a, b) => b.prominence - a.prominence)];
}

const taiwan = readTaiwan();
const world = readWorld();
// The sort is stable, so namesakes keep the order of `mergeTowns`.
const rows = [
  ...mergeTowns(taiwan.towns, world.towns).flatMap(createTownRows),
  ...[...taiwan.areas, ...world.areas].flatMap(createAreaRows),
].sort(([firstKey = ''], [secondKey = '']) => compareCodeUnits(firstKey, secondKey));
const indexText = rows.map((row) => `${row.join('\t')}\n`).join('');

const compressedBytes = gzipSync(indexText).length;
if (compressedBytes > maxCompressedBytes) {
  throw new Error(`The index compresses to ${compressedBytes} bytes, over ${maxCompressedBytes}`);
}
writeFileSync(outputPath, indexText);
console.log(`${outputPath}: ${rows.length} lines, ${compressedBytes} bytes compressed`);
