import type { StarterItem, StarterLayout } from './starterLayouts';

export const groupHouseholdCounts = { min: 2, default: 3, max: 8 };

const widthM = 18;
const coreLengthM = 10;
/** The ground that the back row of tents adds to the pitch. */
const backRowLengthM = 4.5;
const tableCenterX = 8.7;
const maxTableWidthM = 5.6;

/** Beside the tarp. Further households are in the back row. */
const sideTents: readonly StarterItem[] = [
  { variant: 'domeTent4', x: 2.4, y: 2.4, rotation: 270 },
  { variant: 'tunnelTent', x: 15.6, y: 4.2 },
  { variant: 'bellTent', x: 2.8, y: 7.2, rotation: 255 },
];

/** `count` coordinates that are `spacingM` apart and centred on `centerM`. */
function getRowCoordinates(count: number, centerM: number, spacingM: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => centerM + (index - (count - 1) / 2) * spacingM,
  );
}

/** A tent and two chairs for each household, around one tarp. */
export function createGroupLayout(householdCount: number): StarterLayout {
  const backCount = Math.max(0, householdCount - sideTents.length);
  const backTents = getRowCoordinates(backCount, widthM / 2, widthM / Math.max(backCount, 4)).map(
    (x): StarterItem => ({ variant: 'domeTent4', x, y: -backRowLengthM / 2 }),
  );
  const tents = [...sideTents.slice(0, householdCount), ...backTents];
  const seatSpacingM = Math.min(1, maxTableWidthM / householdCount);
  const chairs = getRowCoordinates(householdCount, tableCenterX, seatSpacingM).flatMap(
    (x, householdIndex): StarterItem[] => [
      { kind: 'chair', x, y: 2.1, householdIndex },
      { kind: 'chair', x, y: 3.9, rotation: 180, householdIndex },
    ],
  );
  const items: StarterItem[] = [
    { kind: 'zone', x: 9, y: 3, width: 7, length: 4.2 },
    ...tents.map((tent, householdIndex) => ({ ...tent, householdIndex })),
    { kind: 'table', x: tableCenterX, y: 3, width: householdCount * seatSpacingM, length: 0.8 },
    ...chairs,
    { variant: 'kitchenStand', x: 12.1, y: 2.5, rotation: 90 },
    { variant: 'cooler', x: 12.1, y: 3.6, rotation: 90 },
    { variant: 'groupTarp', x: 9, y: 3, width: 8, length: 5 },
    { variant: 'firePit', x: 9, y: 9 },
  ];
  const offsetM = backCount > 0 ? backRowLengthM : 0;
  return {
    widthM,
    lengthM: coreLengthM + offsetM,
    householdCount,
    items: items.map((item) => ({ ...item, y: item.y + offsetM })),
  };
}
