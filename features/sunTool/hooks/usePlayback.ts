import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { getPlaybackFrame } from '~/features/sun';
import { useAppStateChange } from '~/hooks/useAppStateChange';

import { stoppedPlayback, useSunDay } from './useSunDay';

/**
 * Plays the day from its first step. A pause holds the current step, and Play resumes from it. The
 * stored time shows again when the day ends, `steps` changes or the caller unmounts.
 */
export function usePlayback(steps: readonly Date[]) {
  const navigation = useNavigation();
  const { playbackStore: store } = useSunDay();
  const isMotionReduced = useReducedMotion();
  const isPlaying = useStore(store, (state) => state.isPlaying);

  useEffect(() => () => store.setState(stoppedPlayback), [store, steps]);

  useEffect(() => {
    if (!isPlaying) return;
    const pausedStep = store.getState().frame?.step;
    const remainingSteps = steps.filter((step) => !pausedStep || step >= pausedStep);
    const startMs = performance.now();
    const showFrame = () => {
      const frame = getPlaybackFrame(remainingSteps, performance.now() - startMs, isMotionReduced);
      store.setState({ frame, isPlaying: frame !== null });
      if (frame) frameId = requestAnimationFrame(showFrame);
    };
    let frameId = requestAnimationFrame(showFrame);
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, steps, store, isMotionReduced]);

  function pause() {
    const { frame } = store.getState();
    const pausedFrame = frame && { ...frame, timeMs: frame.step.getTime() };
    store.setState({ isPlaying: false, frame: pausedFrame });
  }

  const handleBlur = useEffectEvent(pause);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
  useAppStateChange(pause);

  return { isPlaying, togglePlay: isPlaying ? pause : () => store.setState({ isPlaying: true }) };
}
