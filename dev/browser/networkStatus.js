export function createNetworkStatus() {
  const listeners = new Set();
  // navigator.onLine is false on a machine with no network, although the API is on loopback.
  let isConnected = true;

  function handleChange(event) {
    isConnected = event.type === 'online';
    listeners.forEach((listener) => listener(isConnected));
  }

  window.addEventListener('online', handleChange);
  window.addEventListener('offline', handleChange);

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
