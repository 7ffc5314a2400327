// Whether the phone has a network connection.
import NetInfo from '@react-native-community/netinfo';

// NetInfo otherwise polls a third-party address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

// `isConnected` is null until the state is known.
const isDisconnected = (state) => state.isConnected === false;

export const network = {
  isOffline: async () => isDisconnected(await NetInfo.refresh()),

  /** Calls `listener(isOffline)` now and on each change. Returns the unsubscribe function. */
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(isDisconnected(state))),
};
