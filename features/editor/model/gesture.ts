import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Point } from '~/lib/geometry/point';
import type { Segment } from '~/lib/geometry/segment';

/** A displacement along one axis that aligns the dragged item with `anchor`, in plan metres. */
export interface AlignmentGuide {
  displacementM: number;
  anchor: Point;
}

export type AlignmentGuides = Record<keyof Point, AlignmentGuide[]>;

/** A corner of an item in its own frame: each component is −1 or 1. */
export type Corner = Point;

/** The result of a hit test. Edge `index` starts at vertex `index`. */
export type HitTarget =
  | { kind: 'ground' }
  | { kind: 'item'; item: PlacedItem }
  | { kind: 'rotateHandle'; item: PlacedItem }
  | { kind: 'resizeHandle'; item: PlacedItem; corner: Corner }
  | { kind: 'vertex'; index: number; vertex: Point }
  | { kind: 'edge'; index: number; closestPoint: Point }
  | { kind: 'edgeLength'; index: number };

/** `startPoint` is the touch's first position, in plan metres. */
interface Press {
  startPoint: Point;
}

export type ItemDrag = Press & {
  item: PlacedItem;
  draftItem: PlacedItem;
  /** The furniture that moves and turns with `item`, at its position before the drag. */
  carriedItems: PlacedItem[];
} & (
    | { kind: 'movingItem'; guides: AlignmentGuides; alignmentLines: Segment[] }
    | { kind: 'rotating'; stepDeg: number }
    | { kind: 'resizing'; corner: Corner }
  );

/** A move in plan metres, and a rotation about the dragged item's centre. */
export interface DragTransform extends Point {
  rotationDeg: number;
}

/** A drag edits only its draft. The document changes on release, as one undo step. */
export type Gesture =
  | { kind: 'idle' }
  // `drag` begins when the touch passes the drag threshold. If it is idle, the touch pans.
  | ({ kind: 'pressing'; target: HitTarget; drag: Gesture } & Press)
  | ItemDrag
  | ({ kind: 'movingVertex'; index: number; vertex: Point; draftVertex: Point } & Press);

export const idleGesture: Gesture = { kind: 'idle' };
