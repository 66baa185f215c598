import {
  findFreePlacement,
  getPreferredPosition,
} from '~/features/layoutCheck/util/findFreePlacement';
import {
  maxCoordinateM,
  maxItemCount,
  maxLabelLength,
  type PlacedItem,
} from '~/features/plan/model/placedItem';
import { moveCarriedItems } from '~/features/plan/util/carriedItems';
import { createItem } from '~/features/plan/util/createItem';
import { sortByZ } from '~/features/scene/util/stacking';
import { getVisibleBounds } from '~/features/scene/util/viewport';
import { roundDegrees } from '~/lib/geometry/angle';
import { doBoundsOverlap, expandBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';
import {
  maxGuyLineMarginM,
  maxHeightM,
  maxSizeM,
  minSizeM,
  type ItemTemplate,
} from '~/lib/items/itemKinds';
import { clamp } from '~/lib/math';
import { truncateText } from '~/lib/text';

import type { EditorState, ItemChanges, ItemUpdate } from '../model/editorState';
import { commitChanges } from './history';
import { findCarriedItems, findItem } from './selectors';
import { revealSelection } from './viewportEdits';

/** Brings every field into the range that `placedItemSchema` accepts. */
export function normalizeItem(item: PlacedItem): PlacedItem {
  const width = clamp(item.width, minSizeM, maxSizeM);
  const guyLineMarginM = clamp(item.guyLineMarginM ?? 0, 0, maxGuyLineMarginM);
  const normalizedItem: PlacedItem = {
    ...item,
    label: truncateText(item.label, maxLabelLength),
    x: clamp(item.x, -maxCoordinateM, maxCoordinateM),
    y: clamp(item.y, -maxCoordinateM, maxCoordinateM),
    width,
    length: item.shape === 'circle' ? width : clamp(item.length, minSizeM, maxSizeM),
    rotation: roundDegrees(item.rotation),
    heightM: clamp(item.heightM, 0, maxHeightM),
    guyLineMarginM,
  };
  if (guyLineMarginM === 0) delete normalizedItem.guyLineMarginM;
  return normalizedItem;
}

/** Adds `item` above all others, at the free position nearest to its own, and selects it. */
function placeItem(state: EditorState, item: PlacedItem, viewBounds: Bounds): EditorState {
  const { outline, items } = state.document;
  if (items.length >= maxItemCount) return { ...state, rejection: { reason: 'tooManyItems' } };
  const placedItem = findFreePlacement(item, { ...state.details, outline }, items, viewBounds);
  const placedItems = restackItems([...sortByZ(items), placedItem]);
  return revealSelection({
    ...commitChanges(state, { items: placedItems }),
    selectedItemId: item.id,
  });
}

/** Sets each `z` to the item's index. Items that already have it keep their identity. */
function restackItems(items: readonly PlacedItem[]): PlacedItem[] {
  return items.map((item, z) => (item.z === z ? item : { ...item, z }));
}

export function addItem(state: EditorState, template: ItemTemplate, id: string): EditorState {
  const item = createItem(template, { id, planId: state.details.id, x: 0, y: 0, z: 0 });
  const viewBounds = getVisibleBounds(state.viewport, state.visibleArea);
  const position = getPreferredPosition(item, state.document.outline, viewBounds);
  return placeItem(state, normalizeItem({ ...item, ...position }), viewBounds);
}

/** Adds `newItems` above all others, each at its own position. */
export function addItems(state: EditorState, newItems: readonly PlacedItem[]): EditorState {
  const items = [...sortByZ(state.document.items), ...newItems.map(normalizeItem)];
  if (items.length > maxItemCount) return { ...state, rejection: { reason: 'tooManyItems' } };
  return commitChanges(state, { items: restackItems(items) });
}

export function duplicateItem(state: EditorState, itemId: string, id: string): EditorState {
  const original = findItem(state, itemId);
  if (!original) return state;
  const { locked: _locked, ...copy } = original;
  const searchRadiusM = 2 * Math.max(original.width, original.length);
  return placeItem(
    state,
    { ...copy, id },
    expandBounds(getFootprintBounds(original), searchRadiusM),
  );
}

export function updateItems(state: EditorState, updates: readonly ItemUpdate[]): EditorState {
  const updatesById = new Map(updates.map((update) => [update.id, update]));
  const items = state.document.items.map((item) =>
    updatesById.has(item.id) ? normalizeItem({ ...item, ...updatesById.get(item.id) }) : item,
  );
  return commitChanges(state, { items });
}

export function updateItem(state: EditorState, itemId: string, changes: ItemChanges): EditorState {
  const item = findItem(state, itemId);
  if (!item) return state;
  const nextItem = normalizeItem({ ...item, ...changes });
  const isResized = nextItem.width !== item.width || nextItem.length !== item.length;
  const isMoved = (['x', 'y', 'rotation'] as const).some((key) => nextItem[key] !== item[key]);
  const carriedItems = isMoved && !isResized ? findCarriedItems(state, item) : [];
  return updateItems(state, [
    { ...changes, id: itemId },
    ...moveCarriedItems(carriedItems, item, nextItem),
  ]);
}

export function deleteItem(state: EditorState, itemId: string): EditorState {
  return commitChanges(state, { items: state.document.items.filter(({ id }) => id !== itemId) });
}

/** Moves the item past the nearest item that it overlaps, so one step is always visible. */
export function reorderItem(
  state: EditorState,
  itemId: string,
  direction: 'forward' | 'back',
): EditorState {
  const item = findItem(state, itemId);
  if (!item) return state;
  const items = sortByZ(state.document.items);
  const index = items.indexOf(item);
  const bounds = getFootprintBounds(item);
  const candidates =
    direction === 'forward' ? items.slice(index + 1) : items.slice(0, index).reverse();
  const passedItem =
    candidates.find((other) => doBoundsOverlap(bounds, getFootprintBounds(other))) ?? candidates[0];
  if (!passedItem) return state;

  const targetIndex = items.indexOf(passedItem);
  items.splice(index, 1);
  items.splice(targetIndex, 0, item);
  return commitChanges(state, { items: restackItems(items) });
}
