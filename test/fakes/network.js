// A route is a request's method and path, such as 'POST /sync'. An interceptor takes
// `(request, deliverRequest)` and returns the response; `deliverRequest()` resolves to the server's.
import { failWithNetworkError } from './httpAdapter.js';

function getRoute({ method, url }) {
  return `${method.toUpperCase()} ${url}`;
}

/** The server handles the request, but the phone gets no response. */
export async function dropReply(request, deliverRequest) {
  await deliverRequest();
  return failWithNetworkError();
}

/** Returns an interceptor that runs `action` while the response is in flight. */
export function runBeforeReply(action) {
  return async (request, deliverRequest) => {
    const response = await deliverRequest();
    await action();
    return response;
  };
}

/** Returns the network between one phone and the axios adapter `serverAdapter`. */
export function createFakeNetwork(serverAdapter) {
  const requests = [];
  const pendingInterceptors = [];

  return {
    httpAdapter(request) {
      requests.push(request);
      const deliverRequest = () => serverAdapter(request);
      const index = pendingInterceptors.findIndex(({ route }) => route === getRoute(request));
      if (index === -1) {
        return deliverRequest();
      }
      const [{ interceptor }] = pendingInterceptors.splice(index, 1);
      return interceptor(request, deliverRequest);
    },
    interceptNext: (route, interceptor) => pendingInterceptors.push({ route, interceptor }),
    clearRequests: () => requests.splice(0),
    listRoutes: () => requests.map(getRoute),
    listPushBodies: () =>
      requests
        .filter((request) => getRoute(request) === 'POST /sync')
        .map((request) => JSON.parse(request.data)),
  };
}
