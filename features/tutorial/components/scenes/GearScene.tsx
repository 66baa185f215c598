import { PlanScene } from '~/features/scene';
import { normalizeDegrees } from '~/lib/geometry/angle';
import { interpolatePoint } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import {
  exampleHouseholds,
  exampleItems,
  exampleOutline,
  getExampleViewport,
} from '../../util/exampleSite';
import { getPhase, TouchMarker, type TutorialSceneProps } from './sceneParts';

/** Below the visible area, where the palette is in the editor. */
const dragOrigin = { x: 5.5, y: 19 };
const turnAngleDeg = 50;

const trees = exampleItems.filter((item) => getItemTraits(item).isScenery);
const gearItems = exampleItems.filter((item) => !getItemTraits(item).isScenery);

/** Animates a drag and a rotation of each of `gearItems` in turn. */
export function GearScene({ size, progress }: TutorialSceneProps) {
  const itemProgress = progress * gearItems.length;
  const placedItems = gearItems.slice(0, Math.floor(itemProgress));
  const nextItem = gearItems[placedItems.length];
  const draggedItem = nextItem && {
    ...nextItem,
    ...interpolatePoint(dragOrigin, nextItem, getPhase(itemProgress % 1, 0, 0.7)),
    rotation: normalizeDegrees(
      nextItem.rotation - turnAngleDeg * (1 - getPhase(itemProgress % 1, 0.4, 0.95)),
    ),
  };

  return (
    <PlanScene
      outline={exampleOutline}
      items={[...trees, ...placedItems, ...(draggedItem ? [draggedItem] : [])]}
      households={exampleHouseholds}
      northBearing={0}
      isThumbnail
      size={size}
      viewport={getExampleViewport(size)}
      showGrid
      showCompass
    >
      {draggedItem && <TouchMarker position={draggedItem} />}
    </PlanScene>
  );
}
