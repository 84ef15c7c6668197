import { pushRequestSchema } from '@rondalog/domain/sync/messages.js';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { RequestValidationPipe } from './validation.pipe.js';

function parseBody(body, schema) {
  return new RequestValidationPipe().transform(body, { type: 'body', schema });
}

test('refuses too many records without reading them', async () => {
  const readName = vi.fn();
  const site = Object.defineProperty({}, 'name', { enumerable: true, get: readName });

  const resultPromise = parseBody({ sites: Array(501).fill(site) }, pushRequestSchema);

  await expect(resultPromise).rejects.toThrow('records: must not exceed 500');
  expect(readName).not.toHaveBeenCalled();
});

test('names only the first unknown key of a push', async () => {
  const resultPromise = parseBody({ first: 1, second: 2 }, pushRequestSchema);

  await expect(resultPromise).rejects.toThrow(/^body: Unrecognized key: "first"$/);
});

test.each([
  ['an object', z.object({})],
  ['a loose object', z.looseObject({})],
  ['a record', z.record(z.string(), z.unknown())],
])('drops __proto__ from %s', async (description, schema) => {
  const body = await parseBody(JSON.parse('{"__proto__": {"role": "supervisor"}}'), schema);

  expect([body.role, Object.keys(body)]).toEqual([undefined, []]);
});
