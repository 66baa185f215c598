import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { ItemKind } from '~/lib/items/itemKinds';

const doubleTapIntervalMs = 300;

/**
 * The press handler of a control that adds an item of `kind`. A double tap adds one item, except
 * for chairs, which users add several at a time with rapid taps.
 */
export function usePlacementPress(kind: ItemKind, placeItem: () => void) {
  const placementTimeMsRef = useRef(-Infinity);

  // The event's time, because rendering the first item can delay the second tap's handler.
  return function handlePress({ timeStamp }: GestureResponderEvent) {
    const isDoubleTap = Math.abs(timeStamp - placementTimeMsRef.current) < doubleTapIntervalMs;
    if (isDoubleTap && kind !== 'chair') return;
    placementTimeMsRef.current = timeStamp;
    placeItem();
  };
}
