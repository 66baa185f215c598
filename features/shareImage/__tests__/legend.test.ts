import { buildHouseholds, buildItem, buildRectangle } from '~/test/builders';

import { buildImageContent } from './buildImageContent';

function getRows(overrides) {
  return buildImageContent(overrides).legend.entries.map(({ name, detail }) => [name, detail]);
}

it('gives a single item its size', () => {
  expect(getRows({ items: [buildItem({ label: 'Lin' })] })).toEqual([['Lin', '3 × 3 m']]);
});

it('groups repeated items under their count', () => {
  expect(getRows({ items: [buildItem(), buildItem({ x: 7 })] })).toEqual([['Tent', '× 2']]);
});

it('leaves out furniture and trees', () => {
  const items = ['shade', 'chair', 'table', 'tent'].map((kind) => buildItem({ kind }));

  expect(getRows({ items }).map(([name]) => name)).toEqual(['Tent']);
});

it('explains the ring around a fire pit', () => {
  const items = [buildItem({ kind: 'custom', variant: 'firePit' })];

  expect(getRows({ items })).toEqual([['Fire pit', 'Keep fabric 3 m away']]);
});

it('explains the smoke of a fire pit in a wind', () => {
  const items = [buildItem({ kind: 'custom', variant: 'firePit' })];
  const wind = { source: 'manual', fromDeg: 45, speedMs: 3 };

  expect(buildImageContent({ items, wind }).legend.footnotes).toEqual([
    expect.stringMatching(/smoke/),
  ]);
});

it('lists a household with its tent and what it brings', () => {
  const households = buildHouseholds(['Lin']);
  const householdId = households[0].id;
  const groupGear = [
    { name: 'Stove', quantity: 1, householdId },
    { name: 'Lantern', quantity: 2, householdId },
  ];

  const rows = getRows({ households, groupGear, items: [buildItem({ householdId })] });

  expect(rows).toEqual([['Lin', 'Tent · Brings Stove, Lantern\u00A0×\u00A02']]);
});

it('lists the group gear that no household has claimed', () => {
  const groupGear = [{ name: 'Stove', quantity: 1 }];

  const { legend } = buildImageContent({ households: buildHouseholds(['Lin']), groupGear });

  expect(legend.footnotes).toEqual(['Unclaimed: Stove']);
});

describe('on a 60 × 30 m site', () => {
  const outline = buildRectangle(60, 30);
  const names = Array.from({ length: 12 }, (_, index) => `The Featherstonehaugh family ${index}`);
  const getPosition = (index) => ({ x: 5 + (index % 6) * 10, y: 8 + 14 * Math.floor(index / 6) });
  const numbers = names.map((_, index) => index + 1);

  function expectNumberedNames({ scene, legend }) {
    const badges = scene.overlay.marks.filter(({ type }) => type === 'badge');
    expect(badges.map(({ number }) => number)).toEqual(numbers);
    expect(legend.entries.map(({ symbol }) => symbol.number)).toEqual(numbers);
    expect(legend.entries.map(({ name }) => name)).toEqual(names);
  }

  it('numbers 12 named tents and lists their whole names', () => {
    const items = names.map((label, index) => buildItem({ label, ...getPosition(index) }));

    expectNumberedNames(buildImageContent({ outline, items }));
  });

  it('numbers 12 households and lists their whole names', () => {
    const households = buildHouseholds(names);
    const items = households.map(({ id }, index) =>
      buildItem({ householdId: id, ...getPosition(index) }),
    );

    expectNumberedNames(buildImageContent({ outline, households, items }));
  });

  it('counts the items that get no entry when there are too many names', () => {
    const items = Array.from({ length: 40 }, (_, index) =>
      buildItem({
        label: `Tent ${index}`,
        x: 3 + (index % 10) * 6,
        y: 3 + Math.floor(index / 10) * 8,
      }),
    );

    const { entries, footnotes } = buildImageContent({ outline, items }).legend;

    expect(footnotes).toEqual([`+ ${items.length - entries.length} more`]);
  });
});
