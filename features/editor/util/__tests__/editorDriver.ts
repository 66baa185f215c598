import { randomUUID } from 'node:crypto';

import { toScreenPoint } from '~/features/scene/util/viewport';
import { buildPlanRecord } from '~/test/builders';

import { getHandles } from '../handles';
import { createEditorState } from '../recordSync';
import { getSelectedItem } from '../selectors';
import { createTransitions } from '../transitions';

export const transitions = createTransitions(randomUUID);

/** Drives the transitions as a user would. Points are in plan metres. */
export function createEditor(recordOverrides = {}, { zoom = 1 } = {}) {
  const record = buildPlanRecord(recordOverrides);
  const editor = {
    record,
    state: {
      ...createEditorState(record, { width: 800, height: 800 }),
      viewport: { zoom, offsetX: 200, offsetY: 200 },
    },
    get document() {
      return editor.state.document;
    },
    get items() {
      return editor.state.document.items;
    },
    /** The selected item's handles. */
    get handles() {
      const item = getSelectedItem(editor.state);
      return item && getHandles(item, { ...editor.state, items: editor.items });
    },
    dispatch(name, ...parameters) {
      editor.state = transitions[name](editor.state, ...parameters);
    },
    addItem: (template) => editor.dispatch('addItem', template),
    updateItem: (item, changes) => editor.dispatch('updateItem', item.id, changes),
    select: (item) => editor.dispatch('selectItem', item.id),
    press: (point) => editor.dispatch('pressPointer', toScreenPoint(point, editor.state.viewport)),
    move: (point) => editor.dispatch('movePointer', toScreenPoint(point, editor.state.viewport)),
    release: () => editor.dispatch('releasePointer'),
    tap(point) {
      editor.press(point);
      editor.release();
    },
    drag(start, ...path) {
      editor.press(start);
      path.forEach(editor.move);
      editor.release();
    },
  };
  return editor;
}
