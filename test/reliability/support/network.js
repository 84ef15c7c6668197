import { createHash } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { getAdapter } from 'axios';

import { sendRequest } from './requests.js';

const REQUEST_WAIT_TIMEOUT_MS = 120_000;

const sendOverHttp = getAdapter('http');

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

async function describeUpload({ url, data }) {
  const bytes = Buffer.from(await data.get('file').arrayBuffer());
  return { remotePath: `${url}/${data.get('id')}`, sha256: hashBytes(bytes) };
}

/**
 * Returns the network between the phones and the instances of `deployment`, which records what the
 * server acknowledged and how each other request ended. A route is such as 'POST /sync'.
 */
export function createNetwork(deployment) {
  const events = new EventEmitter();
  const network = {
    requestCount: 0,
    // Each is a status and an errorCode, such as '503 media_unavailable'.
    errorReplies: [],
    interruptedRoutes: [],
    partialFilePaths: [],
    // Each is `{ entityType, id }`.
    acknowledgedRecords: [],
    // From remotePath to `{ sha256, userId }`. If an upload's reply is lost, a pull acknowledges it.
    sentFiles: new Map(),
    createAdapter: (userId) => (request) => forwardRequest(request, userId),

    /** Resolves to the instance to which the next request for `route` is sent. */
    async waitForRequest(route) {
      const signal = AbortSignal.timeout(REQUEST_WAIT_TIMEOUT_MS);
      const [instance] = await once(events, route, { signal });
      return instance;
    },
  };

  /** Runs before the phone can repeat the `upload`, whose file must be absent or complete. */
  async function probeInterruptedUpload({ remotePath, sha256 }, authorization) {
    const { status, bytes } = await sendRequest(deployment, {
      path: remotePath,
      headers: { authorization },
    });
    if (status !== 404 && hashBytes(bytes) !== sha256) {
      network.partialFilePaths.push(remotePath);
    }
  }

  async function forwardRequest(request, userId) {
    const route = `${request.method.toUpperCase()} ${request.url}`;
    const upload = request.data instanceof FormData ? await describeUpload(request) : null;
    if (upload) {
      network.sentFiles.set(upload.remotePath, { sha256: upload.sha256, userId });
    }
    const instance = deployment.selectInstance();
    network.requestCount += 1;
    events.emit(route, instance);
    let response;
    try {
      response = await sendOverHttp({
        ...request,
        baseURL: instance.url,
        proxy: false,
        maxRedirects: 0,
      });
    } catch (error) {
      network.interruptedRoutes.push(route);
      if (upload) {
        await probeInterruptedUpload(upload, request.headers.Authorization);
      }
      throw error;
    }
    if (response.status >= 400) {
      network.errorReplies.push(`${response.status} ${JSON.parse(response.data).errorCode}`);
    } else if (route === 'POST /sync') {
      network.acknowledgedRecords.push(...JSON.parse(response.data).applied);
    }
    return response;
  }

  return network;
}
