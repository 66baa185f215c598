import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getPlaybackFrame } from '~/features/sun';
import { useAppStateChange } from '~/hooks/useAppStateChange';

import { useSunDay } from './useSunDay';

/**
 * Plays the day from its first step. A pause holds the current step, and Play resumes from it. The
 * stored time shows again when the day ends, `steps` changes or the caller unmounts.
 */
export function usePlayback(steps: readonly Date[]) {
  const navigation = useNavigation();
  const { playbackStore: store } = useSunDay();
  const isMotionReduced = useReducedMotion();
  const [playingSteps, setPlayingSteps] = useState<readonly Date[] | null>(null);
  const isPlaying = playingSteps === steps;

  useEffect(() => () => store.setState({ frame: null }), [store, steps]);

  useEffect(() => {
    if (!isPlaying) return;
    const pausedStep = store.getState().frame?.step;
    const remainingSteps = steps.filter((step) => !pausedStep || step >= pausedStep);
    const startMs = performance.now();
    const showFrame = () => {
      const frame = getPlaybackFrame(remainingSteps, performance.now() - startMs, isMotionReduced);
      store.setState({ frame });
      if (frame) frameId = requestAnimationFrame(showFrame);
      else setPlayingSteps(null);
    };
    let frameId = requestAnimationFrame(showFrame);
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, steps, store, isMotionReduced]);

  function pause() {
    setPlayingSteps(null);
    store.setState(({ frame }) => ({ frame: frame && { ...frame, timeMs: frame.step.getTime() } }));
  }

  function stop() {
    setPlayingSteps(null);
    store.setState({ frame: null });
  }

  const handleBlur = useEffectEvent(pause);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
  useAppStateChange(pause);

  return { isPlaying, play: () => setPlayingSteps(steps), pause, stop };
}
