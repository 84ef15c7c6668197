// fast-check arbitraries of requests that are well-formed except for one defect.
import * as fc from 'fast-check';

import { buildJsonRequest, buildUploadRequest } from './requests.js';

// Longer than any text field allows.
const overlongText = fc.string({ unit: 'binary' }).map((text) => text + 'x'.repeat(2001));

// No field accepts any of these.
const invalidValue = fc.oneof(
  overlongText,
  fc.constantFrom(-1, 0.5, 2 ** 31, 1e308),
  fc.jsonValue({ maxDepth: 2 }).map((value) => [[value]]),
  fc.jsonValue({ maxDepth: 2 }).map((value) => ({ toString: [value] })),
);

// A form's field drops these characters, but a record's field refuses them.
const invalidRecordValue = fc.oneof(
  invalidValue,
  fc.tuple(fc.string(), fc.constantFrom('\u0000', '\ud800')).map((parts) => parts.join('')),
);

// Neither an id, a timestamp nor a member of an enumeration.
const invalidToken = fc.string({ unit: 'binary' }).map((text) => `~${text}`);

const invalidUrlText = fc.oneof(
  invalidToken.map(encodeURIComponent),
  fc.constantFrom('%', '%00', '%E0%A4%A', '..%2F..', 'null'),
);

/** Returns the path, as an array of keys, of every field of `value` at any depth. */
function listFieldPaths(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceOneField(original, valueArbitrary) {
  return fc
    .tuple(fc.constantFrom(...listFieldPaths(original)), valueArbitrary)
    .map(([path, value]) => {
      const copy = structuredClone(original);
      const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
      parent[path.at(-1)] = value;
      return copy;
    });
}

/** Keeps at most the first half of `bytes`. */
function truncateBytes(bytes) {
  return fc.nat(Math.floor(bytes.length / 2)).map((length) => bytes.subarray(0, length));
}

function replaceHeader(request, name, valueArbitrary) {
  return valueArbitrary.map((value) => ({ headers: { ...request.headers, [name]: value } }));
}

/** Returns the valid `request` of `input`, and `defects`: arbitraries of properties that replace its own. */
function describeInput(path, { json, query, entityType, record, fields, fileBytes }) {
  if (json) {
    const buildRequest = (body) => buildJsonRequest(path, body);
    return {
      request: buildRequest(json),
      defects: [replaceOneField(json, invalidValue).map(buildRequest)],
    };
  }
  if (record) {
    const buildRequest = (element) => buildJsonRequest(path, { [entityType]: [element] });
    const defects = [
      replaceOneField([record], invalidRecordValue).map(([element]) => buildRequest(element)),
    ];
    return { request: buildRequest(record), defects };
  }
  if (query) {
    const buildRequest = (values) => ({
      path: `${path}?${Object.entries(values)
        .map((entry) => entry.join('='))
        .join('&')}`,
    });
    return {
      request: buildRequest(query),
      defects: [replaceOneField(query, invalidUrlText).map(buildRequest)],
    };
  }
  if (fields) {
    const invalidFile = fc.oneof(truncateBytes(fileBytes), fc.uint8Array());
    const defects = [
      replaceOneField(fields, invalidToken).map((values) =>
        buildUploadRequest(path, values, fileBytes),
      ),
      invalidFile.map((bytes) => buildUploadRequest(path, fields, bytes)),
    ];
    return { request: buildUploadRequest(path, fields, fileBytes), defects };
  }
  return { request: { path }, defects: [] };
}

function fillPath(pathPattern, id) {
  return pathPattern.replace('{id}', id).replace('{contentHash}', '0'.repeat(64));
}

function listProtocolDefects({ pathPattern, isPublic }, request) {
  const defects = [fc.constantFrom('PUT', 'PROPFIND').map((method) => ({ invalidMethod: method }))];
  if (!isPublic) {
    defects.push(
      replaceHeader(
        request,
        'authorization',
        fc.string().map((text) => `Bearer ${text}`),
      ),
    );
  }
  if (pathPattern.includes('{id}')) {
    defects.push(invalidUrlText.map((text) => ({ path: fillPath(pathPattern, text) })));
  }
  if (request.body) {
    const contentType = fc.constantFrom(
      '',
      'text/plain',
      'multipart/form-data',
      'application/json; charset=x',
    );
    defects.push(
      replaceHeader(request, 'content-type', contentType),
      truncateBytes(Buffer.from(request.body))
        .filter((body) => body.length > 0)
        .map((body) => ({ body })),
    );
  }
  if (typeof request.body === 'string') {
    defects.push(
      replaceHeader(request, 'content-encoding', fc.constantFrom('gzip', 'deflate', 'br', 'x')),
    );
  }
  return defects;
}

/**
 * Returns an arbitrary of invalid requests to `route` (`{ method, pathPattern, isPublic }`), made from
 * an `input` of buildValidInputs. `id` fills the path's `{id}`.
 */
export function createRequestArbitrary(route, input, id) {
  const { request, defects } = describeInput(fillPath(route.pathPattern, id), input);
  return fc
    .oneof(...defects, fc.oneof(...listProtocolDefects(route, request)))
    .map(({ invalidMethod, ...defect }) => ({
      ...request,
      ...defect,
      method: invalidMethod ?? route.method,
    }));
}
