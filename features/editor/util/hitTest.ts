import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getDistanceToFootprint, getFootprintArea } from '~/lib/geometry/footprint';
import { getDistance, type Point } from '~/lib/geometry/point';
import { getClosestPointOnSegment } from '~/lib/geometry/segment';

import type { EditorState } from '../model/editorState';
import type { HitTarget } from '../model/gesture';
import { getEdgeLengthLabels, getHandles } from './handles';
import {
  getCommittedEdges,
  getScale,
  getSelectedItem,
  getVertices,
  isEditingOutline,
  isOutlineClosed,
} from './selectors';
import {
  edgeLengthLabelSizePx,
  edgeTolerancePx,
  minTargetSizePx,
  targetRadiusPx,
} from './touchTolerances';

interface Candidate {
  target: HitTarget;
  point: Point;
}

/** A hit on a small item's enlarged target outranks one inside an item this many times its area. */
const nearMissAreaRatio = 4;

function findNearest(candidates: Candidate[], point: Point, radiusM: number) {
  return candidates
    .map(({ target, ...candidate }) => ({ target, distanceM: getDistance(candidate.point, point) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)[0]?.target;
}

/**
 * The item that a tap on `point` selects, then every other item that contains it, smallest first.
 * Each item's target is at least `minTargetSizePx` wide.
 */
export function findItemStackAt(state: EditorState, point: Point): PlacedItem[] {
  const minSizeM = minTargetSizePx / getScale(state);
  const hits = state.document.items
    .filter((item) => {
      const [width, length] = [Math.max(item.width, minSizeM), Math.max(item.length, minSizeM)];
      return getDistanceToFootprint(point, { ...item, width, length }) === 0;
    })
    .map((item) => ({
      item,
      distanceM: getDistanceToFootprint(point, item),
      areaM2: getFootprintArea(item),
    }))
    .sort(
      (first, second) =>
        first.distanceM - second.distanceM ||
        first.areaM2 - second.areaM2 ||
        second.item.z - first.item.z,
    );
  const [nearestHit] = hits;
  if (!nearestHit) return [];
  const firstHit =
    hits.find((hit) => hit.areaM2 * nearMissAreaRatio < nearestHit.areaM2) ?? nearestHit;
  const otherHits = hits.filter((hit) => hit !== firstHit && hit.distanceM === 0);
  return [firstHit, ...otherHits].map(({ item }) => item);
}

function findHandleAt(state: EditorState, item: PlacedItem, point: Point): HitTarget | undefined {
  const { resizeHandles, rotateStem } = getHandles(item, { ...state, items: state.document.items });
  const handles: Candidate[] = resizeHandles.map((handle) => ({
    target: { kind: 'resizeHandle', item, corner: handle.corner },
    point: handle.point,
  }));
  if (rotateStem) handles.push({ target: { kind: 'rotateHandle', item }, point: rotateStem.end });
  const radiusM = Math.min(targetRadiusPx / getScale(state), getDistance(point, item));
  return findNearest(handles, point, radiusM);
}

function findOutlineTargetAt(state: EditorState, point: Point): HitTarget | undefined {
  const scale = getScale(state);
  const isClosed = isOutlineClosed(state.document);
  const edges = getCommittedEdges(state.document);

  const handles: Candidate[] = getVertices(state.document).map((vertex, index) => ({
    target: { kind: 'vertex', index, vertex },
    point: vertex,
  }));
  const labels: Candidate[] = getEdgeLengthLabels(edges, scale)
    .filter((label) => Math.abs(label.point.y - point.y) * scale <= targetRadiusPx)
    .map((label) => ({ target: { kind: 'edgeLength', index: label.index }, point: label.point }));
  // While the outline is open, a tap beside an edge adds the next vertex instead of splitting it.
  const edgePoints: Candidate[] = (isClosed ? edges : []).map((edge, index) => {
    const closestPoint = getClosestPointOnSegment(point, edge);
    return { target: { kind: 'edge', index, closestPoint }, point: closestPoint };
  });

  return (
    findNearest(handles, point, targetRadiusPx / scale) ??
    findNearest(labels, point, edgeLengthLabelSizePx.width / 2 / scale) ??
    findNearest(edgePoints, point, edgeTolerancePx / scale)
  );
}

function findItemTargetAt(state: EditorState, point: Point): HitTarget | undefined {
  if (state.preview) return undefined;
  const selectedItem = getSelectedItem(state);
  // Inside the selection, a drag moves it, whichever handle or smaller item is there.
  if (selectedItem && !selectedItem.locked && getDistanceToFootprint(point, selectedItem) === 0) {
    return { kind: 'item', item: selectedItem };
  }
  const handle = selectedItem && findHandleAt(state, selectedItem, point);
  if (handle) return handle;
  const [item] = findItemStackAt(state, point);
  return item && { kind: 'item', item };
}

/** `point` is in plan metres. */
export function findTargetAt(state: EditorState, point: Point): HitTarget {
  const findTarget = isEditingOutline(state) ? findOutlineTargetAt : findItemTargetAt;
  return findTarget(state, point) ?? { kind: 'ground' };
}
