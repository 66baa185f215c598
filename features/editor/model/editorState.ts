import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan, PlanWind } from '~/features/plan/model/plan';
import type { OutlineEditError } from '~/features/plan/util/outlineEdits';
import type { ScreenRect, Viewport } from '~/features/scene/util/viewport';
import type { DayPeriod } from '~/features/sun/util/sunSamples';
import type { Point } from '~/lib/geometry/point';

import type { Gesture } from './gesture';

/** What undo and redo restore. At most one of `outline` and `draftVertices` is non-empty. */
export interface EditorDocument {
  outline: Point[];
  draftVertices: Point[];
  items: PlacedItem[];
}

/** The plan's fields that the editor only reads. */
export type ReadOnlyPlanFields = Omit<Plan, 'outline' | 'wind' | 'sunOffsetMinutes'>;

export type EditorMode = 'outline' | 'place' | 'select';

/** A sheet that replaces the mode's own sheet until it is closed. */
export type OverlaySheet =
  'sun' | 'shadeMap' | 'suggestion' | 'weather' | 'checkLayout' | 'vertexList';

export type Sheet = EditorMode | OverlaySheet;

/** Why the latest edit was refused. Each refusal is a new object. */
export interface Rejection {
  reason: OutlineEditError | 'tooManyItems';
}

export type ItemChanges = Partial<Omit<PlacedItem, 'id' | 'planId' | 'z'>>;

export interface EditorState {
  details: ReadOnlyPlanFields;
  wind: PlanWind | undefined;
  sunOffsetMinutes: number | undefined;

  document: EditorDocument;
  /** Oldest first. */
  past: EditorDocument[];
  /** Next redo step first. */
  future: EditorDocument[];
  gesture: Gesture;
  rejection: Rejection | null;

  mode: EditorMode;
  overlaySheet: OverlaySheet | null;
  selectedItemId: string | null;
  selectedVertexIndex: number | null;
  /** The edge whose length dialog is open. */
  editedEdgeIndex: number | null;
  /** The latest tap, in plan metres, since the overlay sheet opened. */
  tappedPoint: Point | null;
  isRotationSnapped: boolean;
  /** The period that the shade map and the best-spot search describe. */
  dayPeriod: DayPeriod;
  /** While Play runs, the drawn sun's time in epoch milliseconds, which lies between slider steps. */
  sweepTimeMs: number | null;

  /** Changes when a pan or pinch ends, never during one. */
  viewport: Viewport;
  /** The part of the canvas above the sheet. */
  visibleArea: ScreenRect;
  /** While true, the plan refits when `visibleArea` changes. A pan, pinch or vertex edit ends it. */
  isFitted: boolean;
  /** True when `visibleArea` was set during a touch, whose release then refits the plan. */
  isFitPending: boolean;
}
