import type { Plan, PlanRecord } from '~/features/plan/model/plan';
import { unlinkGear } from '~/features/plan/util/planEdits';
import type { Size } from '~/features/scene/util/viewport';

import type {
  EditorDocument,
  EditorMode,
  EditorState,
  ReadOnlyPlanFields,
} from '../model/editorState';
import { idleGesture } from '../model/gesture';
import { areDocumentsEqual, showDocument } from './history';
import { fitPlan } from './viewportEdits';

function getDocument({ plan, draftVertices, items }: PlanRecord): EditorDocument {
  return { outline: plan.outline, draftVertices, items };
}

function getDetails(plan: Plan): ReadOnlyPlanFields {
  const { outline: _outline, wind: _wind, sunOffsetMinutes: _sunOffsetMinutes, ...details } = plan;
  return details;
}

function getInitialMode({ plan, draftVertices, items }: PlanRecord): EditorMode {
  if (draftVertices.length > 0) return 'outline';
  if (items.length > 0) return 'select';
  return plan.outline.length > 0 ? 'place' : 'outline';
}

export function createEditorState(record: PlanRecord, visibleSize: Size): EditorState {
  return fitPlan({
    details: getDetails(record.plan),
    wind: record.plan.wind,
    sunOffsetMinutes: record.plan.sunOffsetMinutes,
    document: getDocument(record),
    past: [],
    future: [],
    gesture: idleGesture,
    rejection: null,
    mode: getInitialMode(record),
    overlaySheet: null,
    selectedItemId: null,
    selectedVertexIndex: null,
    editedEdgeIndex: null,
    tappedPoint: null,
    isRotationSnapped: true,
    dayPeriod: 'afternoon',
    sweepTimeMs: null,
    viewport: { zoom: 1, offsetX: 0, offsetY: 0 },
    visibleArea: { x: 0, y: 0, width: visibleSize.width, height: visibleSize.height },
    isFitted: true,
    isFitPending: false,
  });
}

export function hasUnsavedEdits(state: EditorState, record: PlanRecord): boolean {
  return (
    state.wind !== record.plan.wind ||
    state.sunOffsetMinutes !== record.plan.sunOffsetMinutes ||
    !areDocumentsEqual(state.document, getDocument(record))
  );
}

/** `record` with the fields that the editor owns replaced by the state's. */
export function applyEdits(state: EditorState, record: PlanRecord, now: Date): PlanRecord {
  const { wind, sunOffsetMinutes } = state;
  const { outline, draftVertices, items } = state.document;
  return {
    plan: { ...record.plan, outline, wind, sunOffsetMinutes, updatedAt: now.toISOString() },
    items,
    draftVertices,
  };
}

/** Adopts what another screen changed in the record. An unsaved layout edit takes precedence. */
export function syncRecord(
  state: EditorState,
  record: PlanRecord,
  previousRecord: PlanRecord,
): EditorState {
  const { plan } = record;
  const { plan: previousPlan } = previousRecord;
  const shouldAdoptDocument =
    areDocumentsEqual(state.document, getDocument(previousRecord)) &&
    !areDocumentsEqual(state.document, getDocument(record));
  return {
    ...(shouldAdoptDocument ? showDocument(state, getDocument(record)) : state),
    details: getDetails(plan),
    wind: plan.wind === previousPlan.wind ? state.wind : plan.wind,
    sunOffsetMinutes:
      plan.sunOffsetMinutes === previousPlan.sunOffsetMinutes
        ? state.sunOffsetMinutes
        : plan.sunOffsetMinutes,
  };
}

/** Unlinks the history too, so neither undo nor redo can restore a link to deleted gear. */
export function unlinkDeletedGear(
  state: EditorState,
  existingGearIds: ReadonlySet<string>,
): EditorState {
  function unlinkDocument(document: EditorDocument): EditorDocument {
    const items = document.items.map((item) =>
      item.gearId && !existingGearIds.has(item.gearId) ? unlinkGear(item) : item,
    );
    const isUnchanged = items.every((item, index) => item === document.items[index]);
    return isUnchanged ? document : { ...document, items };
  }

  const document = unlinkDocument(state.document);
  return {
    ...(document === state.document ? state : showDocument(state, document)),
    past: state.past.map(unlinkDocument),
    future: state.future.map(unlinkDocument),
  };
}
