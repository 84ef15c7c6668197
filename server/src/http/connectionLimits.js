// The limits of Node's HTTP server. Its own refusals have no body, so they do not name the limit.
import { maxHeaderSize, STATUS_CODES } from 'node:http';

import { BadRequestException, HttpException, RequestTimeoutException } from '@nestjs/common';

import { sendError, toErrorBody } from './errorReply.js';

const HEADERS_TIMEOUT_MS = 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;
// Above the 60 s for which proxies keep a connection, so none is closed just as it is reused.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
// Nest's HttpStatus lacks it.
const HEADERS_TOO_LARGE_STATUS = 431;

function toClientException({ code }) {
  if (code === 'HPE_HEADER_OVERFLOW') {
    const message = `headers: exceed ${maxHeaderSize - 1} bytes, with the URL`;
    return new HttpException(message, HEADERS_TOO_LARGE_STATUS, { errorCode: 'headers_too_large' });
  }
  if (code === 'ERR_HTTP_REQUEST_TIMEOUT') {
    return new RequestTimeoutException(`headers: did not arrive within ${HEADERS_TIMEOUT_MS} ms`);
  }
  return new BadRequestException(`request: is not valid HTTP (${code})`);
}

/** Handles the server's 'clientError' event, for which Node creates no response object. */
function refuseClientError(error, socket) {
  const body = toErrorBody(toClientException(error));
  const json = JSON.stringify(body);
  const lines = [
    `HTTP/1.1 ${body.statusCode} ${STATUS_CODES[body.statusCode]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(json)}`,
    '',
    json,
  ];
  if (socket.writable) {
    socket.write(lines.join('\r\n'));
  }
  socket.destroy();
}

export function setConnectionLimits(httpServer) {
  // Node's default limit on a whole request would end a slow upload that is still advancing.
  httpServer.requestTimeout = 0;
  httpServer.headersTimeout = HEADERS_TIMEOUT_MS;
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.setTimeout(IDLE_SOCKET_TIMEOUT_MS);
  httpServer.on('clientError', refuseClientError);
}

/** Express middleware that replies 408 if the socket times out before the body is complete. */
export function refuseIdleRequest(request, response, next) {
  request.once('timeout', (socket) => {
    if (response.headersSent) {
      socket.destroy();
      return;
    }
    response.setHeader('Connection', 'close');
    // Ends the route's wait for the body, so that an upload removes its temporary file.
    response.once('close', () => request.destroy());
    const message = `body: no byte arrived for ${socket.timeout} ms`;
    sendError(new RequestTimeoutException(message), response);
  });
  next();
}
