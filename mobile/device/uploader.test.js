// These tests run axios on React Native's own XMLHttpRequest and FormData. Only the native module
// below them is a mock.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const { DeviceEventEmitter } = jest.requireActual('react-native');
  const addListener = (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener);
  return {
    __esModule: true,
    default: { addListener, sendRequest: jest.fn(), abortRequest: jest.fn() },
  };
});

// axios reads these globals when it loads.
global.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const axios = jest.requireActual('axios').default;
const { DeviceEventEmitter } = jest.requireActual('react-native');
const networking = jest.requireMock('react-native/Libraries/Network/RCTNetworking').default;
const { uploader } = jest.requireActual('./uploader.js');

const REQUEST_ID = 1;
const CONFIG = { url: 'https://api.test/photos', adapter: 'xhr' };
const FILE = { uri: 'file:///documents/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

/** Calls `send()`, and resolves to the native module's arguments and the `pendingResponse`. */
function startRequest(send) {
  return new Promise((resolve) => {
    networking.sendRequest.mockImplementationOnce((...parameters) => {
      const [, , , headers, data, , hasProgressEvents, , setRequestId] = parameters;
      setRequestId(REQUEST_ID);
      queueMicrotask(() => resolve({ headers, data, hasProgressEvents, pendingResponse }));
    });
    const pendingResponse = send();
  });
}

function startUpload(config) {
  const upload = { fields: { ownerType: 'finding' }, file: FILE };
  return startRequest(() => uploader.uploadFile({ ...CONFIG, method: 'post', ...config }, upload));
}

function startDownload(config) {
  return startRequest(() => axios.request({ ...CONFIG, responseType: 'arraybuffer', ...config }));
}

function emitNativeEvent(eventName, ...values) {
  DeviceEventEmitter.emit(eventName, [REQUEST_ID, ...values]);
}

function finishRequest({ pendingResponse }, body = '') {
  emitNativeEvent('didReceiveNetworkResponse', 200, {}, CONFIG.url);
  emitNativeEvent('didReceiveNetworkData', body);
  emitNativeEvent('didCompleteNetworkResponse', '', false);
  return pendingResponse;
}

describe('uploadFile', () => {
  test('sends the fields, then the file by its uri', async () => {
    const request = await startUpload();
    await finishRequest(request);

    expect(request.data.getParts()).toMatchObject([
      { fieldName: 'ownerType', string: 'finding' },
      { fieldName: 'file', uri: FILE.uri, headers: { 'content-type': 'image/jpeg' } },
    ]);
  });

  test('leaves Content-Type to native code, which adds the boundary', async () => {
    const request = await startUpload({ headers: { Authorization: 'Bearer token' } });
    await finishRequest(request);

    expect(request.headers).toEqual({ accept: expect.any(String), authorization: 'Bearer token' });
  });

  test('returns the response', async () => {
    const response = await finishRequest(await startUpload(), '{"remotePath":"/photos/1"}');

    expect(response).toMatchObject({ status: 200, data: { remotePath: '/photos/1' } });
  });

  test('reports progress', async () => {
    const onUploadProgress = jest.fn();
    const request = await startUpload({ onUploadProgress });

    emitNativeEvent('didSendNetworkData', 250, 1000);
    await finishRequest(request);

    expect(onUploadProgress.mock.calls[0]).toMatchObject([{ loaded: 250, total: 1000 }]);
  });

  test('cancels the native request when the signal aborts', async () => {
    const abortController = new AbortController();
    const { pendingResponse } = await startUpload({ signal: abortController.signal });

    abortController.abort();

    await expect(pendingResponse).rejects.toMatchObject({ code: 'ERR_CANCELED' });
    expect(networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  });
});

describe('a download through the same adapter', () => {
  test('gives an ArrayBuffer', async () => {
    const { data } = await finishRequest(await startDownload(), '/9j/');

    expect(Array.from(new Uint8Array(data))).toEqual([0xff, 0xd8, 0xff]);
  });

  test('asks native code for progress, and reports it', async () => {
    const onDownloadProgress = jest.fn();
    const request = await startDownload({ onDownloadProgress });

    emitNativeEvent('didReceiveNetworkDataProgress', 250, 1000);
    await finishRequest(request);

    expect(request.hasProgressEvents).toBe(true);
    expect(onDownloadProgress.mock.calls[0]).toMatchObject([{ loaded: 250, total: 1000 }]);
  });
});
