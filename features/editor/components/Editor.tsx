import { useWindowDimensions, View } from 'react-native';

import { StackScreen } from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useToday } from '~/hooks/useToday';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { useEditor } from '../hooks/useEditor';
import { Canvas } from './canvas/Canvas';
import { EdgeLengthDialog } from './canvas/EdgeLengthDialog';
import { VertexLoupe } from './canvas/VertexLoupe';
import { EditorProvider, type EditorProviderProps } from './EditorProvider';
import { CanvasControls } from './frame/CanvasControls';
import { DockedSheet } from './frame/DockedSheet';
import { EditorToolbar } from './frame/EditorToolbar';
import { HeaderActions } from './frame/HeaderActions';
import { RejectionNotice } from './frame/RejectionNotice';
import { ToolProviders, ToolSlot } from './tools';

/** In a narrower window, in units of the text size, the subtitle omits the site and the year. */
const minFullSubtitleWidthPx = 370;

function CanvasArea() {
  const { size: canvasSize, onLayout } = useLayoutSize();
  const windowSize = useWindowDimensions();
  return (
    <View testID="canvas-area" onLayout={onLayout} className="flex-1 overflow-hidden bg-ground">
      {/* Both layers clip their overdraw, so that focusing a control cannot scroll the area. */}
      <View className="absolute inset-0 overflow-hidden">
        <Canvas size={canvasSize ?? windowSize} />
      </View>
      <View className="pointer-events-none absolute inset-0 overflow-hidden">
        <ToolSlot name="FixedLayer" />
        <VertexLoupe />
      </View>
      <CanvasControls />
      <DockedSheet canvasSize={canvasSize} />
      <RejectionNotice />
    </View>
  );
}

function EditorLayout() {
  const { formatStay } = useFormatter();
  const today = useToday();
  const name = useEditor((state) => state.details.name);
  const siteName = useEditor((state) => state.details.siteName);
  const tripDate = useEditor((state) => state.details.tripDate);
  const nightCount = useEditor((state) => state.details.nightCount);
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= minFullSubtitleWidthPx;
  const hasSiteName = isWide && siteName !== '';
  const dateText = formatStay({ tripDate, nightCount }, isWide ? today : tripDate);
  useAndroidBack();

  return (
    <StackScreen
      title={name}
      subtitle={hasSiteName ? siteName : dateText}
      subtitleSuffix={hasSiteName ? dateText : undefined}
      actions={<HeaderActions />}
    >
      <ToolProviders>
        <CanvasArea />
      </ToolProviders>
      <EditorToolbar />
      <EdgeLengthDialog />
    </StackScreen>
  );
}

export function Editor(props: Omit<EditorProviderProps, 'children'>) {
  return (
    <EditorProvider {...props}>
      <EditorLayout />
    </EditorProvider>
  );
}
