import { Gesture, type GestureTouchEvent, type TouchData } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, makeMutable, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPixelsPerMetre, type ScreenPoint, type Size, type Viewport } from '~/features/scene';
import type { Point } from '~/lib/geometry/point';

import type { AlignmentGuides, Gesture as EditorGesture } from '../model/gesture';
import { snapDisplacement } from '../util/alignment';
import { applyPanZoom, showsUndrawnEdge } from '../util/panZoom';
import { alignmentTolerancePx, dragThresholdPx } from '../util/touchTolerances';
import type { EditorStore } from './editorStore';

const refitTiming = { duration: 260, easing: Easing.out(Easing.cubic) };

interface ActiveTouch extends ScreenPoint {
  id: number;
}

/** What a single touch does past the drag threshold. The store's hit test decides it. */
type DragEffect = { kind: 'edit' } | { kind: 'pan' } | { kind: 'move'; guides: AlignmentGuides };

function getDragEffect(gesture: EditorGesture): DragEffect {
  const drag = gesture.kind === 'pressing' ? gesture.drag : gesture;
  if (drag.kind === 'movingItem') return { kind: 'move', guides: drag.guides };
  return { kind: drag.kind === 'idle' ? 'pan' : 'edit' };
}

function toActiveTouch({ id, x, y }: TouchData): ActiveTouch {
  'worklet';
  return { id, xPx: x, yPx: y };
}

/**
 * Routes the canvas's touches. The UI thread updates `liveViewport` during a pan or pinch, and
 * `dragOffset` while an item moves. Every touch that may edit also goes to the store.
 */
export function createCanvasInput(store: EditorStore) {
  const { movePointer, releasePointer, cancelGesture } = store.actions;
  const liveViewport = makeMutable<Viewport>({ ...store.getState().viewport });
  /** The UI thread's copies of the store's `viewport` and `visibleArea`. */
  const drawnViewport = makeMutable<Viewport>({ ...store.getState().viewport });
  const visibleSize = makeMutable<Size>({ ...store.getState().visibleArea });
  /** The moved item's displacement in plan metres. */
  const dragOffset = makeMutable<Point>({ x: 0, y: 0 });
  /** Each touch's position at its start, or at the latest update of `liveViewport`. */
  const activeTouches = makeMutable<ActiveTouch[]>([]);
  const dragEffect = makeMutable<DragEffect>({ kind: 'edit' });
  const isPanning = makeMutable(false);
  let pannedViewport: Viewport | null = null;

  function pressPointer(screenPoint: ScreenPoint) {
    store.actions.pressPointer(screenPoint);
    dragOffset.set({ x: 0, y: 0 });
    dragEffect.set(getDragEffect(store.getState().gesture));
  }

  function setViewport(viewport: Viewport) {
    pannedViewport = viewport;
    store.actions.setViewport(viewport);
  }

  function requestRedraw() {
    'worklet';
    drawnViewport.set({ ...liveViewport.get() });
    scheduleOnRN(setViewport, { ...liveViewport.get() });
  }

  function beginPan() {
    'worklet';
    isPanning.set(true);
    scheduleOnRN(cancelGesture);
  }

  function endTouch(isCancelled: boolean) {
    'worklet';
    activeTouches.set([]);
    if (isPanning.get()) requestRedraw();
    else scheduleOnRN(isCancelled ? cancelGesture : releasePointer);
    isPanning.set(false);
  }

  function handleTouchesDown({ allTouches }: GestureTouchEvent) {
    'worklet';
    const touches = allTouches.map(toActiveTouch);
    activeTouches.set(touches);
    if (!touches[0] || touches.length > 1) return beginPan();
    // The hit test uses `drawnViewport`, so an animation towards it ends now.
    liveViewport.set({ ...drawnViewport.get() });
    isPanning.set(false);
    dragEffect.set({ kind: 'edit' });
    scheduleOnRN(pressPointer, touches[0]);
  }

  function updateDragOffset(start: ScreenPoint, touch: ScreenPoint, guides: AlignmentGuides) {
    'worklet';
    const scale = getPixelsPerMetre(drawnViewport.get().zoom);
    const displacement = { x: (touch.xPx - start.xPx) / scale, y: (touch.yPx - start.yPx) / scale };
    dragOffset.set(snapDisplacement(displacement, guides, alignmentTolerancePx / scale));
  }

  function handleTouchesMove({ allTouches }: GestureTouchEvent) {
    'worklet';
    const from = activeTouches.get();
    const movedTouches = allTouches.map(toActiveTouch);
    const to = from.map((touch) => movedTouches.find(({ id }) => id === touch.id) ?? touch);
    const [[start], [touch]] = [from, to];
    if (!start || !touch) return;

    if (!isPanning.get()) {
      const effect = dragEffect.get();
      const isDrag = Math.hypot(touch.xPx - start.xPx, touch.yPx - start.yPx) >= dragThresholdPx;
      if (effect.kind === 'move') updateDragOffset(start, touch, effect.guides);
      if (effect.kind !== 'pan' || !isDrag) return scheduleOnRN(movePointer, touch);
      beginPan();
    }
    liveViewport.set(applyPanZoom(liveViewport.get(), from, to));
    activeTouches.set(to);
    if (showsUndrawnEdge(liveViewport.get(), drawnViewport.get(), visibleSize.get()))
      requestRedraw();
  }

  function handleTouchesUp({ changedTouches }: GestureTouchEvent) {
    'worklet';
    const remainingTouches = activeTouches
      .get()
      .filter((touch) => !changedTouches.some(({ id }) => id === touch.id));
    if (remainingTouches.length > 0) activeTouches.set(remainingTouches);
    else endTouch(false);
  }

  function handleTouchesCancelled() {
    'worklet';
    endTouch(true);
  }

  // Only the raw touches are used. A pan recognizer supplies them until the last one ends.
  const gesture = Gesture.Pan()
    .withTestId('canvas')
    .minDistance(0)
    .onTouchesDown(handleTouchesDown)
    .onTouchesMove(handleTouchesMove)
    .onTouchesUp(handleTouchesUp)
    .onTouchesCancelled(handleTouchesCancelled);

  function animateTo(viewport: Viewport) {
    drawnViewport.set({ ...viewport });
    liveViewport.set(withTiming({ ...viewport }, refitTiming));
  }

  /** Animates to each viewport that a transition sets, until the returned function is called. */
  function subscribeToStore(): () => void {
    animateTo(store.getState().viewport);
    const unsubscribe = store.subscribe(({ viewport, visibleArea }, previousState) => {
      if (visibleArea !== previousState.visibleArea) visibleSize.set({ ...visibleArea });
      if (viewport !== previousState.viewport && viewport !== pannedViewport) animateTo(viewport);
    });
    return () => {
      unsubscribe();
      cancelAnimation(liveViewport);
    };
  }

  return { gesture, liveViewport, dragOffset, subscribeToStore };
}
