import type { PlanRecord } from '~/features/plan/model/plan';
import { unlinkGear } from '~/features/plan/util/planEdits';
import type { Size } from '~/features/scene/util/viewport';

import type { EditorDocument, EditorMode, EditorState } from '../model/editorState';
import { idleGesture } from '../model/gesture';
import { areDocumentsEqual, setDocument } from './history';
import { defaultVertexStepM } from './touchTolerances';
import { fitPlan } from './viewportEdits';

function getDocument({ plan, draftVertices, items }: PlanRecord): EditorDocument {
  return { outline: plan.outline, draftVertices, items };
}

function getFields(record: PlanRecord): Pick<EditorState, 'details' | 'extras'> {
  const { plan, items: _items, draftVertices: _draftVertices, ...extras } = record;
  const { outline: _outline, ...details } = plan;
  return { details, extras };
}

/** The fields of `next` that differ from `previous`. A removed field has the value undefined. */
function getChanges<Fields extends object>(previous: Fields, next: Fields): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in { ...previous, ...next }) {
    if (next[key] !== previous[key]) changes[key] = next[key];
  }
  return changes;
}

function getInitialMode({ plan, draftVertices, items }: PlanRecord): EditorMode {
  if (draftVertices.length > 0) return 'outline';
  if (items.length > 0) return 'select';
  return plan.outline.length > 0 ? 'place' : 'outline';
}

export function createEditorState(record: PlanRecord, visibleSize: Size): EditorState {
  return fitPlan({
    ...getFields(record),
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
    vertexStepM: defaultVertexStepM,
    isCarryingContents: true,
    preview: null,
    hasMarkerBand: false,
    viewport: { zoom: 1, offsetX: 0, offsetY: 0 },
    visibleArea: visibleSize,
    isFitted: true,
    isViewportHeld: false,
  });
}

export function hasUnsavedEdits(state: EditorState, record: PlanRecord): boolean {
  const { details, extras } = getFields(record);
  const changes = {
    ...getChanges(details, { ...state.details, updatedAt: details.updatedAt }),
    ...getChanges(extras, state.extras),
  };
  return Object.keys(changes).length > 0 || !areDocumentsEqual(state.document, getDocument(record));
}

export function toRecord({ details, extras, document }: EditorState, now: Date): PlanRecord {
  const { outline, draftVertices, items } = document;
  const plan = { ...details, outline, updatedAt: now.toISOString() };
  return { ...extras, plan, items, draftVertices };
}

/** Adopts what another screen changed in the record. An unsaved layout edit takes precedence. */
export function syncRecord(
  state: EditorState,
  record: PlanRecord,
  previousRecord: PlanRecord,
): EditorState {
  const fields = getFields(record);
  const previousFields = getFields(previousRecord);
  const shouldAdoptDocument =
    areDocumentsEqual(state.document, getDocument(previousRecord)) &&
    !areDocumentsEqual(state.document, getDocument(record));
  return {
    ...(shouldAdoptDocument ? setDocument(state, getDocument(record)) : state),
    details: { ...state.details, ...getChanges(previousFields.details, fields.details) },
    extras: { ...state.extras, ...getChanges(previousFields.extras, fields.extras) },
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
    ...(document === state.document ? state : setDocument(state, document)),
    past: state.past.map(unlinkDocument),
    future: state.future.map(unlinkDocument),
  };
}
