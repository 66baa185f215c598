import type { ItemKind } from '~/lib/items/itemKinds';
import { normalizeForSearch } from '~/lib/text';

import type { GearCategory } from '../model/gearItem';

export interface GearType {
  category: GearCategory;
  /** Absent for gear that takes no ground. */
  kind?: ItemKind;
}

function createPattern(englishWords: string, chineseWords: string): RegExp {
  return new RegExp(String.raw`\b(?:${englishWords})(?:e?s)?\b|${chineseWords}`, 'g');
}

const typesByKeyword: [RegExp, GearType][] = [
  [createPattern('tent|tipi|teepee', '帳篷|帳棚|帳'), { category: 'shelter', kind: 'tent' }],
  [createPattern('tarp|canopy|awning|gazebo', '天幕'), { category: 'shelter', kind: 'tarp' }],
  [
    createPattern(
      'peg|stake|mallet|hammer|pole|guy ?line|rope|ground ?sheet|footprint',
      '釘|槌|鎚|錘|營柱|繩|地布|調節片',
    ),
    { category: 'shelter' },
  ],
  [createPattern('cot|camp bed|hammock', '行軍床|吊床'), { category: 'sleeping', kind: 'custom' }],
  [
    createPattern('sleeping bag|quilt|pad|mat|mattress|pillow|blanket', '睡袋|墊|枕|毯|被|充氣床'),
    { category: 'sleeping' },
  ],
  [createPattern('cooler|fridge', '冰桶|冰箱'), { category: 'kitchen', kind: 'custom' }],
  [
    createPattern(
      'stove|burner|gas|canister|fuel|pot|pan|kettle|cook set|cutlery|plate|bowl|mug|cup|spork|spoon|knife|bottle',
      '爐|瓦斯|鍋|壺|餐具|碗|盤|杯|筷|刀|砧板',
    ),
    { category: 'kitchen' },
  ],
  [createPattern('table', '桌'), { category: 'furniture', kind: 'table' }],
  [createPattern('chair|armchair|stool|bench', '椅|凳'), { category: 'furniture', kind: 'chair' }],
  [
    createPattern('lantern|lamp|headlamp|light|flashlight|torch', '燈|手電筒'),
    { category: 'lighting' },
  ],
  [createPattern('bag|sack|kit|cover|cloth|tablecloth', '袋|包|套|巾'), { category: 'other' }],
];

const categoriesByKeyword: [RegExp, GearCategory][] = [
  [/^(shelters?|tents?|帳篷天幕|帳篷類|住宿?)$/, 'shelter'],
  [/^(sleep(ing)?( system| gear)?|bedding|寢具類?|睡眠(系統)?)$/, 'sleeping'],
  [/^(kitchen|cook(ing|ware)?( system| gear)?|food|炊具類?|炊事|廚房|廚具|餐廚)$/, 'kitchen'],
  [/^(furniture|桌椅類?|家具|傢俱)$/, 'furniture'],
  [/^(lighting|照明類?|燈具)$/, 'lighting'],
  [/^(others?|misc(ellaneous)?|其他|其它|雜項)$/, 'other'],
];

/**
 * What `name` suggests. The last keyword decides, since both languages end on the head noun: "tent
 * pegs" are pegs. A qualifier such as "with poles" is ignored.
 */
export function guessGearType(name: string): GearType | undefined {
  const [phrase = ''] = normalizeForSearch(name).split(/ with | for |[(,+含附]/);
  let lastMatch: { endIndex: number; type: GearType } | undefined;
  for (const [pattern, type] of typesByKeyword) {
    for (const match of phrase.matchAll(pattern)) {
      const endIndex = match.index + match[0].length;
      if (endIndex > (lastMatch?.endIndex ?? 0)) lastMatch = { endIndex, type };
    }
  }
  return lastMatch?.type;
}

/** The category that a heading or a category cell names, in either language. */
export function findCategory(text: string): GearCategory | undefined {
  const keyword = normalizeForSearch(text).trim();
  return categoriesByKeyword.find(([pattern]) => pattern.test(keyword))?.[1];
}
