import type { ItemKind, ItemShape, ItemTemplate } from '~/lib/items/itemKinds';
import { getKnownVariant, itemPresets, type ItemVariant } from '~/lib/items/itemPresets';

import type { Artwork } from './artwork';
import * as furniture from './furniture';
import * as siteFeatures from './siteFeatures';
import * as tarps from './tarps';
import * as tents from './tents';
import * as terrain from './terrain';
import * as vehicles from './vehicles';

const artworkByKind: Record<ItemKind, Record<ItemShape, Artwork>> = {
  tent: { rect: tents.squareTent, circle: tents.roundTent },
  tarp: { rect: tarps.squareTarp, circle: tarps.roundTarp },
  shade: { rect: terrain.squareTree, circle: terrain.tree },
  table: { rect: furniture.table, circle: furniture.roundTable },
  chair: { rect: furniture.chair, circle: furniture.roundChair },
  car: { rect: vehicles.car, circle: vehicles.roundCar },
  zone: { rect: terrain.livingArea, circle: terrain.roundLivingArea },
  custom: { rect: furniture.box, circle: furniture.drum },
};

/** A variant's artwork is the export with its name. */
const artworkByVariant: Record<ItemVariant, Artwork> = {
  ...tents,
  ...tarps,
  ...furniture,
  ...vehicles,
  ...terrain,
  ...siteFeatures,
};

/** An unknown variant, or a preset changed to the other shape, is drawn as its kind. */
export function getArtwork(item: Pick<ItemTemplate, 'kind' | 'variant' | 'shape'>): Artwork {
  const variant = getKnownVariant(item);
  return variant && itemPresets[variant].shape === item.shape
    ? artworkByVariant[variant]
    : artworkByKind[item.kind][item.shape];
}
