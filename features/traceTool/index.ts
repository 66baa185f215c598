import type { EditorTool } from '~/features/editor';

import { CanvasTracing } from './components/CanvasTracing';
import { TracingActions } from './components/TracingActions';

/** List it before the other tools, whose ground layers must lie over the picture. */
export const traceTool: EditorTool = {
  sheets: {},
  OnGround: CanvasTracing,
  OutlineActions: TracingActions,
};
