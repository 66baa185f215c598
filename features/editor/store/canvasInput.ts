import { Gesture, type GestureTouchEvent, type TouchData } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, makeMutable, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getPixelsPerMetre,
  getScreenDistance,
  toPlanPoint,
  type ScreenPoint,
  type Size,
  type Viewport,
} from '~/features/scene';

import type { DragTransform, Gesture as EditorGesture } from '../model/gesture';
import { getDragTransform } from '../util/dragDrafts';
import { applyPanZoom, showsUndrawnEdge } from '../util/panZoom';
import { dragThresholdPx } from '../util/touchTolerances';
import type { EditorStore } from './editorStore';

const refitTiming = { duration: 260, easing: Easing.out(Easing.cubic) };

interface ActiveTouch extends ScreenPoint {
  id: number;
}

function toActiveTouch({ id, x, y }: TouchData): ActiveTouch {
  'worklet';
  return { id, xPx: x, yPx: y };
}

/**
 * Routes the canvas's touches. The UI thread updates `liveViewport` during a pan or pinch, and
 * `dragTransform` while an item moves or turns. Every touch that may edit also goes to the store.
 */
export function createCanvasInput(store: EditorStore) {
  const { movePointer, releasePointer, cancelGesture } = store.actions;
  const liveViewport = makeMutable<Viewport>({ ...store.getState().viewport });
  /** The UI thread's copies of the store's `viewport` and `visibleArea`. */
  const drawnViewport = makeMutable<Viewport>({ ...store.getState().viewport });
  const visibleSize = makeMutable<Size>({ ...store.getState().visibleArea });
  const dragTransform = makeMutable<DragTransform>({ x: 0, y: 0, rotationDeg: 0 });
  /** Each touch's position at its start, or at the latest update of `liveViewport`. */
  const activeTouches = makeMutable<ActiveTouch[]>([]);
  /** The `drag` of the store's press: null until its hit test ends, and idle for a pan. */
  const pressedDrag = makeMutable<EditorGesture | null>(null);
  const isPanning = makeMutable(false);
  let pannedViewport: Viewport | null = null;

  function pressPointer(screenPoint: ScreenPoint) {
    store.actions.pressPointer(screenPoint);
    const { gesture } = store.getState();
    dragTransform.set({ x: 0, y: 0, rotationDeg: 0 });
    if (gesture.kind === 'pressing') pressedDrag.set(gesture.drag);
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
    pressedDrag.set(null);
    scheduleOnRN(pressPointer, touches[0]);
  }

  function continueEdit(drag: EditorGesture | null, touch: ScreenPoint) {
    'worklet';
    const viewport = drawnViewport.get();
    const scale = getPixelsPerMetre(viewport.zoom);
    if (drag) dragTransform.set(getDragTransform(drag, toPlanPoint(touch, viewport), scale));
    scheduleOnRN(movePointer, touch);
  }

  function handleTouchesMove({ allTouches }: GestureTouchEvent) {
    'worklet';
    const from = activeTouches.get();
    const movedTouches = allTouches.map(toActiveTouch);
    const to = from.map((touch) => movedTouches.find(({ id }) => id === touch.id) ?? touch);
    const [[start], [touch]] = [from, to];
    if (!start || !touch) return;

    if (!isPanning.get()) {
      const drag = pressedDrag.get();
      if (drag?.kind !== 'idle' || getScreenDistance(start, touch) < dragThresholdPx)
        return continueEdit(drag, touch);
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

  return { gesture, liveViewport, dragTransform, subscribeToStore };
}
