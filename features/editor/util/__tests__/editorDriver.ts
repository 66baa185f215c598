import { randomUUID } from 'node:crypto';

import { buildPlanRecord } from '~/test/builders';

import { reduceEditor } from '../editorReducer';
import { getHandles } from '../handles';
import { toScreenPoint } from '../panZoom';
import { createEditorState } from '../recordSync';
import { getSelectedItem } from '../selectors';

/** Drives the reducer as a user would. Points are in plan metres. */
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
    dispatch(type, fields = {}) {
      editor.state = reduceEditor(editor.state, { type, ...fields });
    },
    addItem: (template) => editor.dispatch('addItem', { template, newItemId: randomUUID() }),
    updateItem: (item, changes) => editor.dispatch('updateItem', { itemId: item.id, changes }),
    select: (item) => editor.dispatch('selectItem', { itemId: item.id }),
    press: (point) =>
      editor.dispatch('pressPointer', { screenPoint: toScreenPoint(point, editor.state.viewport) }),
    move: (point) =>
      editor.dispatch('movePointer', { screenPoint: toScreenPoint(point, editor.state.viewport) }),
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
