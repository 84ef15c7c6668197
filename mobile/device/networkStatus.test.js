// NetInfo's JavaScript is real here; only its native module is replaced.
const LAN_ONLY_STATE = { type: 'wifi', isConnected: true, isInternetReachable: false };
const CELLULAR_STATE = { type: 'cellular', isConnected: true };
const OFFLINE_STATE = { type: 'none', isConnected: false };
const UNKNOWN_STATE = { type: 'unknown', isConnected: null };

jest.unmock('@react-native-community/netinfo');

/** Loads a new copy of NetInfo, which keeps its state in module variables. */
function loadNetworkStatus(initialState) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } = jest.requireActual('react-native');
  Object.defineProperty(NativeModules, 'RNCNetInfo', {
    configurable: true,
    value: {
      configure: jest.fn(),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      getCurrentState: async () => initialState,
    },
  });
  return {
    networkStatus: jest.requireActual('./networkStatus.js').createNetworkStatus(),
    emitState: (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state),
  };
}

function flushPromises() {
  return new Promise(setImmediate);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a network with no internet', true, LAN_ONLY_STATE],
  ['an unknown network', true, UNKNOWN_STATE],
  ['no network', false, OFFLINE_STATE],
])('reports %s once, with isConnected %p', async (description, isExpectedConnected, state) => {
  const listener = jest.fn();

  loadNetworkStatus(state).networkStatus.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[isExpectedConnected]]);
});

test('reports each loss and return of the connection', async () => {
  const { networkStatus, emitState } = loadNetworkStatus(LAN_ONLY_STATE);
  const listener = jest.fn();
  networkStatus.subscribe(listener);
  await flushPromises();

  [CELLULAR_STATE, OFFLINE_STATE, LAN_ONLY_STATE].forEach(emitState);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('keeps the first listener when a second subscribes', async () => {
  const { networkStatus, emitState } = loadNetworkStatus(LAN_ONLY_STATE);
  const firstListener = jest.fn();
  networkStatus.subscribe(firstListener);
  networkStatus.subscribe(jest.fn());
  await flushPromises();

  emitState(OFFLINE_STATE);

  expect(firstListener).toHaveBeenLastCalledWith(false);
});

test('does not call a listener that unsubscribed before the first state', async () => {
  const listener = jest.fn();
  const unsubscribe = loadNetworkStatus(LAN_ONLY_STATE).networkStatus.subscribe(listener);

  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test('sends no reachability request', async () => {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));

  loadNetworkStatus(CELLULAR_STATE).networkStatus.subscribe(jest.fn());
  await flushPromises();

  expect(fetchMock).not.toHaveBeenCalled();
});
