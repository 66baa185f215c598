import type { EditorTool } from '~/features/editor';

import { AimProvider } from './components/aim/AimProvider';
import { AimSheet } from './components/aim/AimSheet';
import { ArrangeSheet } from './components/arrange/ArrangeSheet';
import { BestSpotProvider } from './components/bestSpot/BestSpotProvider';
import { BestSpotSheet } from './components/bestSpot/BestSpotSheet';
import { SpotPreviews, SpotRanks } from './components/bestSpot/previewLayers';
import {
  AimTargetOutline,
  PreviewGroundShadows,
  PreviewItemShade,
} from './components/canvasLayers';
import { ArrangeButton, InspectorButton } from './components/entryButtons';
import { TurnSheet } from './components/TurnSheet';

/** Register it after `sunTool` and `weatherTool`, whose day period and wind it reads. */
export const suggestionTool: EditorTool = {
  sheets: {
    suggestion: { Content: BestSpotSheet, minLimitPx: 240 },
    aim: { Content: AimSheet, minLimitPx: 270 },
    arrange: { Content: ArrangeSheet, heightFraction: 0.6, minLimitPx: 290 },
    turn: { Content: TurnSheet, minLimitPx: 240, hasMarkerBand: true },
  },
  Provider: ({ children }) => (
    <BestSpotProvider>
      <AimProvider>{children}</AimProvider>
    </BestSpotProvider>
  ),
  InspectorActions: InspectorButton,
  SelectActions: ArrangeButton,
  UnderItems: PreviewGroundShadows,
  OverItems: () => (
    <>
      <PreviewItemShade />
      <AimTargetOutline />
      <SpotPreviews />
    </>
  ),
  ScreenLayer: SpotRanks,
};
