export { Editor } from './components/Editor';
export { SheetButton, SheetButtonRow } from './components/frame/SheetButton';
export { LocationPrompt, SheetPrompt } from './components/frame/SheetPrompt';
export { SheetScrollView } from './components/frame/SheetScrollView';
export { TapPointActions } from './components/frame/TapPointActions';
export { useCanUseStarter } from './components/panels/StarterButton';
export { ToolSlot, type EditorTool } from './components/tools';
export {
  useCanvasTap,
  useCanvasView,
  useEditor,
  useEditorActions,
  useEditorPlan,
  useItems,
  useNonDraggedItems,
} from './hooks/useEditor';
export { useEditorNavigation } from './hooks/useEditorNavigation';
export { createToolState } from './hooks/useToolOutput';
export type { EditorState, LayoutPreview } from './model/editorState';
export {
  getActiveSheet,
  getDraftItem,
  getLiveVertices,
  getSelectedItem,
  isEditingOutline,
  isOutlineClosed,
} from './util/selectors';
