import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '.';

/** An unknown state counts as connected, so that the forecast request decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google server on iOS. Without that, `isInternetReachable` is unusable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: () => NetInfo.fetch().then(isConnected),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}
