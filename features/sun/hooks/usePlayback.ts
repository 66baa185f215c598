import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'date-fns/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppStateChange } from '~/hooks/useAppStateChange';

import { getPlaybackFrame } from '../util/playback';

interface PlaybackOptions {
  steps: readonly Date[];
  /** The chosen step. */
  time: Date;
  onTimeChange: (time: Date) => void;
  /** Receives the time to draw on each frame, in epoch milliseconds, and null when Play stops. */
  onSweep: (timeMs: number | null) => void;
}

interface Playback {
  /** The day that `startIndex` and `returnTime` belong to. */
  steps: readonly Date[];
  isPlaying: boolean;
  /** The step that the run starts or resumes at. */
  startIndex: number;
  /** The time that was chosen before Play, which is restored when the day ends. */
  returnTime: Date;
}

/** Plays the day from its first step. A pause keeps the current step, and Play resumes from it. */
export function usePlayback({ steps, time, onTimeChange, onSweep }: PlaybackOptions) {
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const [latestPlayback, setPlayback] = useState<Playback | null>(null);
  // The plan's date or location can change during a pause.
  const playback = latestPlayback?.steps === steps ? latestPlayback : null;

  /** Returns false when the day has ended. */
  const showFrame = useEffectEvent(({ startIndex, returnTime }: Playback, elapsedMs: number) => {
    const frame = getPlaybackFrame(steps.slice(startIndex), elapsedMs, isMotionReduced);
    if (!frame) {
      setPlayback(null);
      onTimeChange(returnTime);
      return false;
    }
    if (!isEqual(frame.step, time)) onTimeChange(frame.step);
    onSweep(frame.timeMs);
    return true;
  });
  const endSweep = useEffectEvent(() => onSweep(null));

  useEffect(() => {
    if (!playback?.isPlaying) return;
    const startMs = performance.now();
    const runFrame = () => {
      if (showFrame(playback, performance.now() - startMs))
        frameId = requestAnimationFrame(runFrame);
    };
    let frameId = requestAnimationFrame(runFrame);
    return () => {
      cancelAnimationFrame(frameId);
      endSweep();
    };
  }, [playback]);

  function pause() {
    setPlayback((current) => (current?.isPlaying ? { ...current, isPlaying: false } : current));
  }

  function play() {
    const stepIndex = steps.findIndex((step) => isEqual(step, time));
    setPlayback({
      steps,
      isPlaying: true,
      startIndex: playback ? stepIndex : 0,
      returnTime: playback?.returnTime ?? time,
    });
  }

  function stop() {
    setPlayback(null);
  }

  const handleBlur = useEffectEvent(pause);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
  useAppStateChange(pause);

  return { isPlaying: playback?.isPlaying ?? false, play, pause, stop };
}
