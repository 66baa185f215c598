import type { EditorTool } from '~/features/editor';

import { CanvasTracing } from './components/CanvasTracing';
import { TracingButton, TracingRow } from './components/TracingActions';
import { TracingProvider } from './hooks/useTracing';

/** List it before the other tools, whose ground layers must lie over the picture. */
export const traceTool: EditorTool = {
  sheets: {},
  providers: [TracingProvider],
  OnGround: CanvasTracing,
  OutlineHeadingActions: TracingButton,
  OutlineActions: TracingRow,
};
