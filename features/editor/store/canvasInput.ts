import { Gesture, type GestureTouchEvent, type TouchData } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, makeMutable, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Viewport } from '~/features/scene';
import type { Point } from '~/lib/geometry/point';

import { canPressPan } from '../util/gestures';
import { followFingers } from '../util/panZoom';
import { dragThresholdPx } from '../util/touchTolerances';
import type { EditorStore } from './editorStore';

const refitTiming = { duration: 260, easing: Easing.out(Easing.cubic) };

/**
 * Routes the canvas's touches. Pan and pinch stay on the UI thread and change only `drawnViewport`
 * until the last finger lifts. Any other touch goes to the reducer.
 */
export function createCanvasInput(store: EditorStore) {
  const drawnViewport = makeMutable<Viewport>({ ...store.getState().viewport });
  /** Where `drawnViewport` rests once its animation ends. */
  const restingViewport = makeMutable<Viewport>({ ...store.getState().viewport });
  /** The fingers that are down, where the viewport last followed them. */
  const fingers = makeMutable<TouchData[]>([]);
  const isMovingViewport = makeMutable(false);
  /** Set after the reducer's hit test: the pressed target cannot be dragged. */
  const canPan = makeMutable(false);
  let committedViewport: Viewport | null = null;

  function pressPointer(screenPoint: Point) {
    store.dispatch({ type: 'pressPointer', screenPoint });
    canPan.set(canPressPan(store.getState().gesture));
  }

  function movePointer(screenPoint: Point) {
    store.dispatch({ type: 'movePointer', screenPoint });
  }

  function releasePointer() {
    store.dispatch({ type: 'releasePointer' });
  }

  function cancelGesture() {
    store.dispatch({ type: 'cancelGesture' });
  }

  function commitViewport(viewport: Viewport) {
    committedViewport = viewport;
    store.dispatch({ type: 'setViewport', viewport });
  }

  function beginMovingViewport() {
    'worklet';
    isMovingViewport.set(true);
    scheduleOnRN(cancelGesture);
  }

  function endTouch(endEdit: () => void) {
    'worklet';
    fingers.set([]);
    if (!isMovingViewport.get()) return scheduleOnRN(endEdit);
    isMovingViewport.set(false);
    restingViewport.set({ ...drawnViewport.get() });
    scheduleOnRN(commitViewport, { ...drawnViewport.get() });
  }

  function handleTouchesDown({ allTouches }: GestureTouchEvent) {
    'worklet';
    const [touch] = allTouches;
    fingers.set(allTouches);
    if (!touch || allTouches.length > 1) return beginMovingViewport();
    // The hit test uses the resting viewport, so an animation towards it ends now.
    drawnViewport.set({ ...restingViewport.get() });
    isMovingViewport.set(false);
    canPan.set(false);
    scheduleOnRN(pressPointer, { x: touch.x, y: touch.y });
  }

  function handleTouchesMove({ allTouches }: GestureTouchEvent) {
    'worklet';
    const from = fingers.get();
    const to = from.map((finger) => allTouches.find(({ id }) => id === finger.id) ?? finger);
    const [[start], [touch]] = [from, to];
    if (!start || !touch) return;

    if (!isMovingViewport.get()) {
      const isDrag = Math.hypot(touch.x - start.x, touch.y - start.y) >= dragThresholdPx;
      if (!isDrag || !canPan.get()) return scheduleOnRN(movePointer, { x: touch.x, y: touch.y });
      beginMovingViewport();
    }
    drawnViewport.set(followFingers(drawnViewport.get(), from, to));
    fingers.set(to);
  }

  function handleTouchesUp({ changedTouches }: GestureTouchEvent) {
    'worklet';
    const remainingFingers = fingers
      .get()
      .filter((finger) => !changedTouches.some(({ id }) => id === finger.id));
    if (remainingFingers.length > 0) fingers.set(remainingFingers);
    else endTouch(releasePointer);
  }

  function handleTouchesCancelled() {
    'worklet';
    endTouch(cancelGesture);
  }

  // Only the raw touches are used. A pan recognizer supplies them until the last finger lifts.
  const gesture = Gesture.Pan()
    .withTestId('canvas')
    .minDistance(0)
    .onTouchesDown(handleTouchesDown)
    .onTouchesMove(handleTouchesMove)
    .onTouchesUp(handleTouchesUp)
    .onTouchesCancelled(handleTouchesCancelled);

  /** Animates to each viewport that the reducer chooses, until the returned function is called. */
  function followStore(): () => void {
    function animateTo(viewport: Viewport) {
      restingViewport.set({ ...viewport });
      drawnViewport.set(withTiming({ ...viewport }, refitTiming));
    }

    animateTo(store.getState().viewport);
    const unsubscribe = store.subscribe(({ viewport }, previousState) => {
      if (viewport !== previousState.viewport && viewport !== committedViewport)
        animateTo(viewport);
    });
    return () => {
      unsubscribe();
      cancelAnimation(drawnViewport);
    };
  }

  return { gesture, drawnViewport, followStore };
}
