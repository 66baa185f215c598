import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { ItemTemplate } from '~/lib/items/itemKinds';
import { isPlacedInSets } from '~/lib/items/palette';

const doubleTapIntervalMs = 300;

/**
 * The press handler of a control that adds an item like `template`. A double tap adds one item, except
 * for chairs, which users add several at a time with rapid taps.
 */
export function usePlacementPress(template: ItemTemplate, placeItem: () => void) {
  const placementTimeMsRef = useRef(-Infinity);

  // The event's time, because rendering the first item can delay the second tap's handler.
  return function handlePress({ timeStamp }: GestureResponderEvent) {
    const isDoubleTap = Math.abs(timeStamp - placementTimeMsRef.current) < doubleTapIntervalMs;
    if (isDoubleTap && !isPlacedInSets(template)) return;
    placementTimeMsRef.current = timeStamp;
    placeItem();
  };
}
