import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetworkStatus() {
  // The default reachability check polls a third-party host, and fails on a network with no
  // internet. configure() removes existing listeners, so it runs before any is added.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let isSubscribed = true;
      let wasConnected = null;
      // NetInfo repeats unchanged states, and delivers the first even to a removed listener.
      const removeListener = addEventListener((state) => {
        // null means unknown, in which case a request may still succeed.
        const isConnected = state.isConnected !== false;
        if (isSubscribed && isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });

      return () => {
        isSubscribed = false;
        removeListener();
      };
    },
  };
}
