import type { EditorTool } from '~/features/editor';

import { CanvasPreviewRanks, CanvasPreviews } from './components/previewLayers';
import { SuggestionButton } from './components/SuggestionButton';
import { SuggestionProvider } from './components/SuggestionProvider';
import { SuggestionSheet } from './components/SuggestionSheet';

/** Register it after `sunTool`, whose day period it reads. */
export const suggestionTool: EditorTool = {
  sheets: { suggestion: { Content: SuggestionSheet } },
  Provider: SuggestionProvider,
  InspectorActions: SuggestionButton,
  OverItems: CanvasPreviews,
  ScreenLayer: CanvasPreviewRanks,
};
