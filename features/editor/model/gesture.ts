import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Point } from '~/lib/geometry/point';

/** A corner of an item in its own frame: each component is −1 or 1. */
export type Corner = Point;

/** What lies under a finger. Edge `index` starts at vertex `index`. */
export type HitTarget =
  | { kind: 'ground' }
  | { kind: 'item'; item: PlacedItem }
  | { kind: 'rotateHandle'; item: PlacedItem }
  | { kind: 'resizeHandle'; item: PlacedItem; corner: Corner }
  | { kind: 'vertex'; index: number; vertex: Point }
  | { kind: 'edge'; index: number; closestPoint: Point }
  | { kind: 'edgeLength'; index: number };

/** Where the finger went down, in plan metres. A drag applies its displacement from here. */
interface Press {
  startPoint: Point;
}

interface ItemDrag extends Press {
  item: PlacedItem;
  draftItem: PlacedItem;
}

/** A drag edits only its draft. The document changes on release, as one undo step. */
export type Gesture =
  | { kind: 'idle' }
  | ({ kind: 'pressing'; target: HitTarget } & Press)
  | ({ kind: 'movingItem' } & ItemDrag)
  | ({ kind: 'rotating' } & ItemDrag)
  | ({ kind: 'resizing'; corner: Corner } & ItemDrag)
  | ({ kind: 'movingVertex'; index: number; vertex: Point; draftVertex: Point } & Press);

export const idleGesture: Gesture = { kind: 'idle' };
