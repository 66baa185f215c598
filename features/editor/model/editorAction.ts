import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { PlanRecord } from '~/features/plan/model/plan';
import type { Size, Viewport } from '~/features/scene/util/viewport';
import type { Bounds } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';
import type { ItemTemplate } from '~/lib/items/itemKinds';

import type {
  EditorDocument,
  EditorMode,
  ItemChanges,
  LayoutPreview,
  PlanDetails,
  RecordExtras,
} from './editorState';
import type { ScreenPoint } from './gesture';

export type ItemUpdate = { id: string } & ItemChanges;

export type Layout = Pick<EditorDocument, 'outline' | 'items'>;

export type EditorAction =
  // Each of these is at most one undo step.
  | { type: 'addItem'; template: ItemTemplate; newItemId: string }
  | { type: 'addItems'; items: readonly PlacedItem[] }
  | { type: 'duplicateItem'; itemId: string; newItemId: string }
  | { type: 'updateItem'; itemId: string; changes: ItemChanges }
  | { type: 'updateItems'; updates: readonly ItemUpdate[] }
  | { type: 'deleteItem'; itemId: string }
  | { type: 'reorderItem'; itemId: string; direction: 'forward' | 'back' }
  | { type: 'replaceLayout'; layout: Layout }
  | { type: 'setOutline'; vertices: Point[] }
  | { type: 'clearOutline' }
  | { type: 'closeOutline' }
  | { type: 'closeOutlineIfValid' }
  | { type: 'setEdgeLength'; edgeIndex: number; lengthM: number }
  | { type: 'moveVertex'; vertexIndex: number; point: Point }
  | { type: 'splitEdge'; edgeIndex: number }
  | { type: 'deleteVertex'; vertexIndex: number }
  | { type: 'undo' }
  | { type: 'redo' }
  // A single touch on the canvas.
  | { type: 'pressPointer'; screenPoint: ScreenPoint }
  | { type: 'movePointer'; screenPoint: ScreenPoint }
  | { type: 'releasePointer' }
  | { type: 'cancelGesture' }
  // Saved with the plan, but not in the history.
  | { type: 'updateRecord'; details?: Partial<PlanDetails>; extras?: Partial<RecordExtras> }
  // Changes that other screens make while the editor is mounted.
  | { type: 'syncRecord'; record: PlanRecord; previousRecord: PlanRecord }
  | { type: 'unlinkDeletedGear'; existingGearIds: ReadonlySet<string> }
  // Not saved.
  | { type: 'setMode'; mode: EditorMode }
  | { type: 'setOverlaySheet'; sheet: string | null }
  | { type: 'setPreview'; preview: LayoutPreview }
  | { type: 'selectItem'; itemId: string | null }
  | { type: 'selectVertex'; vertexIndex: number }
  | { type: 'setRotationSnapped'; isSnapped: boolean }
  | { type: 'setCarryingContents'; isCarrying: boolean }
  | { type: 'setVertexStep'; stepM: number | null }
  | { type: 'closeEdgeLengthDialog' }
  | { type: 'dismissRejection' }
  | { type: 'setViewport'; viewport: Viewport }
  | { type: 'setVisibleSize'; size: Size; hasMarkerBand?: boolean }
  | { type: 'showBounds'; bounds: Bounds }
  | { type: 'fitViewport' };
