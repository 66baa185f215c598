import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { FontScaleLimit, useDoubleTapGuard, useToastClearance } from '~/components/ui';
import type { Size } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorStore } from '../../hooks/useEditor';
import { useToolOutput } from '../../hooks/useToolOutput';
import { getActiveSheet } from '../../util/selectors';
import { minTargetSizePx } from '../../util/touchTolerances';
import { CheckLayoutPanel } from '../panels/CheckLayoutPanel';
import { OutlinePanel } from '../panels/outline/OutlinePanel';
import { VertexList } from '../panels/outline/VertexList';
import { PlacePanel } from '../panels/PlacePanel';
import { SelectPanel } from '../panels/SelectPanel';
import { useOpenToolSheet } from '../tools';
import { floatingShadow } from './floatingShadow';
import { ModeSwitch, modeSwitchHeightPx } from './ModeSwitch';
import { handleHeightPx, SheetHandle } from './SheetHandle';

const panelsBySheetId: Record<string, ComponentType> = {
  outline: OutlinePanel,
  vertexList: VertexList,
  place: PlacePanel,
  select: SelectPanel,
  checkLayout: CheckLayoutPanel,
};

type Detent = 'minimized' | 'regular' | 'expanded';

const defaultLimits = { heightFraction: 0.48, minLimitPx: 246 };
/** The canvas height that remains above an expanded sheet. */
const minCanvasHeightPx = 170;
const detentTravelPx = 40;
/** The part of the handle's target above the card. */
const overhangPx = minTargetSizePx - handleHeightPx;
const springConfig = { duration: 280, dampingRatio: 0.9 };

interface DockedSheetProps {
  /** Null until the first layout. */
  canvasSize: Size | null;
}

/** Each sheet, and each newly inspected item, starts at the regular detent. */
function useDetent() {
  const contentKey = useEditor((state) =>
    getActiveSheet(state) === 'select' ? state.selectedItemId : getActiveSheet(state),
  );
  useDoubleTapGuard(contentKey);
  const [choice, setChoice] = useState({ contentKey, detent: 'regular' as Detent });
  if (choice.contentKey !== contentKey) setChoice({ contentKey, detent: 'regular' });
  return [choice.detent, (detent: Detent) => setChoice({ contentKey, detent })] as const;
}

/** As tall as its content, up to the detent's limit. Sets `visibleArea` to the canvas above it. */
export function DockedSheet({ canvasSize }: DockedSheetProps) {
  const { t } = useTranslation();
  const store = useEditorStore();
  const sheet = useEditor(getActiveSheet);
  const [detent, setDetent] = useDetent();
  // Not `useLayoutSize`, which ignores an unchanged size: each new sheet's layout must refit the plan.
  const [content, setContent] = useState<{ sheet: string; heightPx: number } | null>(null);
  const measuredContent = content?.sheet === sheet ? content : null;

  const canvasHeightPx = canvasSize?.height ?? 0;
  const toolSheet = useOpenToolSheet();
  const { heightFraction, minLimitPx, hasMarkerBand } = { ...defaultLimits, ...toolSheet };
  const { sheetLimitGainPx = 0 } = useToolOutput();
  const hasModeSwitch = useEditor((state) => state.overlaySheet === null);
  const footerHeightPx = hasModeSwitch ? modeSwitchHeightPx : 0;
  const minHeightPx = handleHeightPx + footerHeightPx;
  const drawnHeightPx = useSharedValue(minHeightPx);
  const regularLimitPx =
    Math.max(canvasHeightPx * heightFraction, minLimitPx + sheetLimitGainPx) + footerHeightPx;
  const expandedLimitPx = Math.max(regularLimitPx, canvasHeightPx - minCanvasHeightPx);
  const limitPx = detent === 'expanded' ? expandedLimitPx : regularLimitPx;
  const heightPx = minHeightPx + (detent === 'minimized' ? 0 : (content?.heightPx ?? 0));
  const isOverflowing = heightPx >= limitPx - 1;
  const canExpand = detent === 'minimized' || (isOverflowing && limitPx < expandedLimitPx);
  useToastClearance(useIsFocused() && hasModeSwitch ? heightPx : 0);

  useEffect(() => {
    // Until a new sheet is measured, `heightPx` is the previous one's and would cause a second redraw.
    if (!measuredContent) return;
    drawnHeightPx.set(withSpring(heightPx, springConfig));
    if (!canvasSize) return;
    const size = { width: canvasSize.width, height: Math.max(0, canvasSize.height - heightPx) };
    store.actions.setVisibleSize(size, hasMarkerBand);
  }, [hasMarkerBand, canvasSize, measuredContent, drawnHeightPx, heightPx, store]);

  function expandSheet() {
    if (canExpand) setDetent(detent === 'minimized' ? 'regular' : 'expanded');
  }

  function shrinkSheet() {
    setDetent(detent === 'expanded' ? 'regular' : 'minimized');
  }

  function handleDragEnd(travelPx: number) {
    drawnHeightPx.set(withSpring(heightPx, springConfig));
    if (travelPx < -detentTravelPx) expandSheet();
    if (travelPx <= detentTravelPx) return;
    if (hasModeSwitch || detent === 'expanded') shrinkSheet();
    else store.actions.closeSheet();
  }

  const animatedStyle = useAnimatedStyle(() => ({ height: drawnHeightPx.get() + overhangPx }));
  const Content = toolSheet?.Content ?? panelsBySheetId[sheet];

  return (
    <Animated.View style={[styles.frame, animatedStyle]}>
      <View
        className="absolute inset-x-0 bottom-0 rounded-t-card bg-card"
        style={[floatingShadow, { top: overhangPx }]}
      />
      <SheetHandle
        label={t(canExpand ? 'editor.sheet.expand' : 'editor.sheet.shrink')}
        heightPx={drawnHeightPx}
        minHeightPx={minHeightPx}
        maxHeightPx={expandedLimitPx}
        onPress={canExpand ? expandSheet : shrinkSheet}
        onDragEnd={handleDragEnd}
      />
      <View
        // A new view reports its layout even when it is as tall as the previous sheet.
        key={sheet}
        testID="sheet-content"
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) setContent({ sheet, heightPx: layout.height });
        }}
        className="absolute inset-x-0 rounded-t-card bg-card"
        style={{
          top: minTargetSizePx,
          maxHeight: Math.max(0, limitPx - minHeightPx),
          display: detent === 'minimized' ? 'none' : 'flex',
        }}
      >
        <FontScaleLimit>{Content && <Content />}</FontScaleLimit>
      </View>
      {hasModeSwitch && <ModeSwitch />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
