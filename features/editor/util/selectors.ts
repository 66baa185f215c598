import type { Household } from '~/features/plan/model/household';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getCarriedItems } from '~/features/plan/util/carriedItems';
import { getPixelsPerMetre } from '~/features/scene/util/viewport';
import type { Point } from '~/lib/geometry/point';
import { getEdges, getOpenEdges } from '~/lib/geometry/polygon';
import type { Segment } from '~/lib/geometry/segment';

import type { EditorDocument, EditorState } from '../model/editorState';

export function getActiveSheet(state: EditorState): string {
  return state.overlaySheet ?? state.mode;
}

export function isToolSheetOpen({ overlaySheet }: EditorState): boolean {
  return overlaySheet !== null && overlaySheet !== 'checkLayout' && overlaySheet !== 'vertexList';
}

/** While true, touches edit the outline; otherwise they edit items. */
export function isEditingOutline(state: EditorState): boolean {
  const sheet = getActiveSheet(state);
  return sheet === 'outline' || sheet === 'vertexList';
}

export function isOutlineClosed(document: EditorDocument): boolean {
  return document.outline.length > 0;
}

/** The closed outline, or else the unfinished one. */
export function getVertices(document: EditorDocument): Point[] {
  return isOutlineClosed(document) ? document.outline : document.draftVertices;
}

export function getOutlineEdges(vertices: readonly Point[], isClosed: boolean): Segment[] {
  return isClosed ? getEdges(vertices) : getOpenEdges(vertices);
}

export function getCommittedEdges(document: EditorDocument): Segment[] {
  return getOutlineEdges(getVertices(document), isOutlineClosed(document));
}

/** `getVertices` with the dragged vertex at its draft position. The result may self-intersect. */
export function getLiveVertices({ document, gesture }: EditorState): Point[] {
  if (gesture.kind !== 'movingVertex') return getVertices(document);
  return getVertices(document).map((vertex, index) =>
    index === gesture.index ? gesture.draftVertex : vertex,
  );
}

export function getDrawnItems(state: EditorState): PlacedItem[] {
  return state.preview?.items ?? state.document.items;
}

/** Empty unless the outline is closed. */
export function getDrawnOutline(state: EditorState): Point[] {
  if (state.preview?.outline) return state.preview.outline;
  return isOutlineClosed(state.document) ? getLiveVertices(state) : state.document.outline;
}

export function getDrawnHouseholds(state: EditorState): Household[] | undefined {
  return state.preview?.households ?? state.details.households;
}

export function findItem(state: EditorState, itemId: string | null): PlacedItem | undefined {
  return state.document.items.find((item) => item.id === itemId);
}

export function getSelectedItem(state: EditorState): PlacedItem | undefined {
  return findItem(state, state.selectedItemId);
}

/** The item that is being moved, rotated or resized, as it would be on release. */
export function getDraftItem({ gesture }: EditorState): PlacedItem | undefined {
  return 'draftItem' in gesture ? gesture.draftItem : undefined;
}

export function getScale(state: EditorState): number {
  return getPixelsPerMetre(state.viewport.zoom);
}

export function findCarriedItems(state: EditorState, carrier: PlacedItem): PlacedItem[] {
  return state.isCarryingContents ? getCarriedItems(carrier, state.document.items) : [];
}

/** The dragged item and the furniture that it carries, as they were before the drag. */
export function getDraggedItems({ gesture }: EditorState): PlacedItem[] {
  return 'draftItem' in gesture ? [gesture.item, ...gesture.carriedItems] : [];
}
