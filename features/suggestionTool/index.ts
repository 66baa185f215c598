import type { EditorTool } from '~/features/editor';

import { AimSheet } from './components/aim/AimSheet';
import { ArrangeSheet } from './components/arrange/ArrangeSheet';
import { BestSpotSheet } from './components/BestSpotSheet';
import { PreviewOverItems, PreviewShadows, SpotRanks } from './components/canvasLayers';
import { ArrangeButton, InspectorButton } from './components/entryButtons';
import { TurnSheet } from './components/TurnSheet';
import { BestSpotProvider } from './hooks/useBestSpot';

/** Register it after `sunTool` and `weatherTool`, whose day period and wind it reads. */
export const suggestionTool: EditorTool = {
  sheets: {
    suggestion: { Content: BestSpotSheet, minLimitPx: 276 },
    aim: { Content: AimSheet, minLimitPx: 334 },
    arrange: { Content: ArrangeSheet, heightFraction: 0.6, minLimitPx: 290 },
    turn: { Content: TurnSheet, minLimitPx: 276, hasMarkerBand: true },
  },
  providers: [BestSpotProvider],
  InspectorActions: InspectorButton,
  SelectActions: ArrangeButton,
  UnderItems: PreviewShadows,
  OverItems: PreviewOverItems,
  OverLabels: SpotRanks,
};
