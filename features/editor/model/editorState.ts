import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan, PlanRecord } from '~/features/plan/model/plan';
import type { OutlineEditError } from '~/features/plan/util/outlineEdits';
import type { Size, Viewport } from '~/features/scene/util/viewport';
import type { Footprint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';

import type { Gesture } from './gesture';

/** What undo and redo restore. At most one of `outline` and `draftVertices` is non-empty. */
export interface EditorDocument {
  outline: Point[];
  draftVertices: Point[];
  items: PlacedItem[];
}

/** The plan's fields that are saved without an undo step. */
export type PlanDetails = Omit<Plan, 'outline'>;

/** The record's fields beside the plan and the document, also saved without an undo step. */
export type RecordExtras = Omit<PlanRecord, 'plan' | keyof EditorDocument>;

/** A suggestion, drawn in place of the plan's own values. */
export interface LayoutPreview extends Partial<Pick<Plan, 'outline' | 'households'>> {
  items: PlacedItem[];
  /** The sun that casts the items' shadows. */
  solarPosition?: { azimuthDeg: number; elevationDeg: number };
  /** Drawn with a dashed outline. */
  target?: Footprint;
}

export type EditorMode = 'outline' | 'place' | 'select';

/** Why the latest edit was rejected. Each rejection is a new object. */
export interface Rejection {
  reason: OutlineEditError | 'tooManyItems';
}

export type ItemChanges = Partial<Omit<PlacedItem, 'id' | 'planId' | 'z'>>;

export type ItemUpdate = { id: string } & ItemChanges;

export interface EditorState {
  details: PlanDetails;
  extras: RecordExtras;

  document: EditorDocument;
  /** Oldest first. */
  past: EditorDocument[];
  /** Next redo step first. */
  future: EditorDocument[];
  gesture: Gesture;
  rejection: Rejection | null;

  mode: EditorMode;
  /** The id of the sheet that replaces the mode's own: 'checkLayout', 'vertexList' or a tool's. */
  overlaySheet: string | null;
  /** Not editable, and cleared when the overlay sheet changes. */
  preview: LayoutPreview | null;
  selectedItemId: string | null;
  selectedVertexIndex: number | null;
  /** The edge whose length dialog is open. */
  editedEdgeIndex: number | null;
  /** The latest tap, in plan metres, since the user last opened a sheet. */
  tappedPoint: Point | null;
  isRotationSnapped: boolean;
  /** A tapped or dragged vertex snaps to multiples of this. */
  vertexStepM: number;
  /** While true, a living area or a roof moves and turns with its furniture. */
  isCarryingContents: boolean;

  /** What the canvas has drawn. A pan or pinch changes it only when it needs a redraw. */
  viewport: Viewport;
  /** The part of the canvas above the sheet. */
  visibleArea: Size;
  /** True when the open sheet needs a margin around the plan for a marker. */
  hasMarkerBand: boolean;
  /** While true, the plan refits when `visibleArea` changes. A pan, pinch or vertex edit ends it. */
  isFitted: boolean;
  /** True from a touch or a selection until the user opens another sheet. It suspends the refit. */
  isViewportHeld: boolean;
}
