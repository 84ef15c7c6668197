export function createFakeNetworkStatus() {
  const listeners = new Set();
  const networkStatus = {
    isConnected: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(networkStatus.isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      networkStatus.isConnected = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
  return networkStatus;
}
