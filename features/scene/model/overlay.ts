import type { WarningSeverity } from '~/features/layoutCheck/model/layoutWarning';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { SolarPosition } from '~/features/sun/util/solarPosition';
import type { Bounds } from '~/lib/geometry/bounds';
import type { Footprint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import type { Segment } from '~/lib/geometry/segment';
import type { ItemColor } from '~/lib/items/itemKinds';

import type { Size, Viewport } from '../util/viewport';

// Points and bounds are in plan metres. A `Size` is in screen pixels.

/** The colour token of a label's background. */
export type LabelTone =
  'destructive' | 'warning' | 'card' | 'foreground' | 'primary' | 'siteEdge' | 'wind';

/** What identifies an item. `number` replaces `name` where the name does not fit. */
export interface Caption {
  name?: string;
  number: number;
  /** Present when `number` is a household's. Such a number is also shown beside the name. */
  householdColor?: ItemColor;
}

/** Text about its anchor. It is shown whenever the anchor is visible, unless `isOptional`. */
export interface Note {
  text: string;
  tone: LabelTone;
  /** A note is centred on a segment, and points to a footprint or a point. */
  anchor: Footprint | Point | Segment;
  /** A clearance, such as for handles. The note prefers to adjoin it, without a pointer. */
  marginPx?: number;
  /** Omits the note when it would cover an item or a mark. */
  isOptional?: boolean;
}

export interface OverlayInput {
  items: readonly PlacedItem[];
  viewport: Viewport;
  /** The visible part of the scene. Nothing is laid out beyond it. */
  area: Size;
  /** By item id. */
  captions?: ReadonlyMap<string, Caption>;
  /** By item id. */
  severities?: ReadonlyMap<string, WarningSeverity>;
  notes?: readonly Note[];
  /** Needed only with `sun` or `wind`. */
  northBearing?: number;
  /** A sun at or below the horizon has no marker. */
  sun?: SolarPosition | null;
  wind?: { fromDeg: number; text: string } | null;
  /** False lets marks use the corners, for a scene without a compass or buttons. */
  hasControls?: boolean;
  /** Areas to keep clear besides the corner controls. */
  reservedBounds?: readonly Bounds[];
  /** A thumbnail has no controls, and shows only the household numbers that fit on their items. */
  isThumbnail?: boolean;
}

export interface MarkPosition {
  center: Point;
  bounds: Bounds;
  /** From `bounds` to the anchor, for a mark that is not on its anchor. */
  pointer?: Segment;
}

export type MarkContent = { size: Size } & (
  | { type: 'label'; text: string; tone: LabelTone; note?: Note }
  | ({ type: 'badge' } & Caption)
  | { type: 'warningIcon'; severity: WarningSeverity }
);

export type Mark = MarkContent & MarkPosition & { itemId?: string };

export interface MarkerDirection {
  /** The compass bearing that the sunlight or the wind comes from. */
  sourceBearingDeg: number;
  /** The screen angle of the arrow. */
  arrowAngleDeg: number;
}

/** `center` is that of the disc, and `bounds` also contains the arrow. */
export type Marker = MarkPosition & MarkerDirection;

export interface Overlay {
  viewport: Viewport;
  marks: Mark[];
  sunMarker?: Marker;
  windMarker?: Marker & { text: string; labelBounds: Bounds };
}
