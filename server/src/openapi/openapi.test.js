import { beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/server/testServer.js';

let server;
let paths;
let operations;

beforeAll(async () => {
  server = await startTestServer();
  ({ paths } = (await server.api.get('/openapi.json').expect(200)).body);
  operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method,
      path,
    })),
  );
  return server.close;
});

function listRouteNames(matches) {
  return operations.filter(matches).map(({ method, path }) => `${method} ${path}`);
}

/** A route's body parser is mounted on the same path, sometimes with a trailing slash. */
function toOpenApiPath(expressPath) {
  return expressPath.replace(/:(\w+)/g, '{$1}').replace(/\/$/, '');
}

function listExpressRouteNames() {
  const { stack } = server.application.getHttpAdapter().getInstance().router;
  return stack
    .flatMap(({ route }) => route ?? [])
    .flatMap(({ methods, path }) =>
      Object.keys(methods).map((method) => `${method} ${toOpenApiPath(path)}`),
    );
}

function getBodySchema(operation, mimeType = 'application/json') {
  return operation.requestBody.content[mimeType].schema;
}

test('lists every route that the server has', () => {
  const documentedNames = [...listRouteNames(() => true), 'get /openapi.json'];

  expect(new Set(documentedNames)).toEqual(new Set(listExpressRouteNames()));
});

test('gives every route a summary and its replies', () => {
  expect(listRouteNames(({ summary, responses }) => !summary || !responses.default)).toEqual([]);
});

test('describes every path parameter', () => {
  const hasUndescribedParameter = ({ path, parameters }) =>
    path.split('{').length - 1 !== parameters.filter((parameter) => parameter.in === 'path').length;

  expect(listRouteNames(hasUndescribedParameter)).toEqual([]);
});

test('requires a token on exactly the routes that refuse a request without one', async () => {
  const refusedNames = [];
  for (const { method, path } of operations) {
    const { body } = await server.api[method](path);
    if (body.errorCode === 'invalid_token') {
      refusedNames.push(`${method} ${path}`);
    }
  }

  // A route without its own `security` inherits the document's.
  expect(listRouteNames(({ security }) => !security)).toEqual(refusedNames);
});

test('takes a body from the schema that validates it', () => {
  expect(getBodySchema(paths['/auth/verify'].post)).toMatchObject({
    required: ['email', 'code'],
    properties: { email: { maxLength: 254 }, code: { pattern: '^\\d{6}$' } },
  });
});

test('takes query parameters from the schema that validates them', () => {
  expect(paths['/sync'].get.parameters).toMatchObject([
    { name: 'since', in: 'query', required: false },
    { name: 'checkpointId', in: 'query', required: false },
  ]);
});

test('describes the records of a push', () => {
  const { findings } = getBodySchema(paths['/sync'].post).properties;

  expect(findings.items.properties.severity.enum).toEqual(['low', 'medium', 'high', 'critical']);
});

test('describes the parts of an upload', () => {
  expect(getBodySchema(paths['/photos'].post, 'multipart/form-data')).toMatchObject({
    required: ['ownerType', 'ownerId', 'file'],
    properties: { file: { format: 'binary' } },
  });
});

test('describes a reply', () => {
  const { schema } = paths['/photos'].post.responses[200].content['application/json'];

  expect(schema.required).toContain('checkpointId');
});
