import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

const BOUNDARY = 'test-boundary';

export const MULTIPART_CONTENT_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;
export const MULTIPART_TRAILER = `\r\n--${BOUNDARY}--\r\n`;

/** Returns `byteCount` bytes that start and end as a PDF does. */
export function buildPdf(byteCount = 100) {
  const bytes = Buffer.alloc(byteCount, ' ');
  bytes.write('%PDF-1.4');
  bytes.write('%%EOF', byteCount - '%%EOF'.length);
  return bytes;
}

/** Returns a multipart body with `fields`, up to the first byte of its file. */
export function buildMultipartHeader(fields) {
  const formatPart = (parameters, value) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; ${parameters}\r\n\r\n${value}`;
  return [
    ...Object.entries(fields).map(([name, value]) => formatPart(`name="${name}"`, value)),
    formatPart('name="file"; filename="upload"', ''),
  ].join('\r\n');
}

/**
 * Starts a POST by `client`, and leaves its body for the caller to write to `request`.
 * Returns `{ request, replyPromise }`; the promise resolves to the reply's JSON or a socket error.
 */
export function startPost(client, route, headers) {
  const request = http.request(`${client.url}${route}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${client.accessToken}`, ...headers },
  });
  const replyPromise = new Promise((resolve) => {
    request.on('response', (response) => resolve(json(response))).on('error', resolve);
  });
  return { request, replyPromise };
}

/** As `startPost`, with a multipart body that is written up to the file's first byte. */
export function startUpload(client, route, fields, headers) {
  const upload = startPost(client, route, { 'content-type': MULTIPART_CONTENT_TYPE, ...headers });
  upload.request.write(buildMultipartHeader(fields));
  return upload;
}

/** Returns the path of every file under `directory`, at any depth. */
export async function listFilePaths(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}
