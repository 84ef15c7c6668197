import { z } from 'zod';

import { createFormResolver } from './formResolver.js';

const schema = z.object({ name: z.string().trim().min(1, 'required').min(3, 'tooShort') });

function resolveValues(values) {
  return createFormResolver(schema)(values, undefined, { fields: {} });
}

test('returns the parsed values of a valid form', () => {
  expect(resolveValues({ name: ' Plant ' })).toEqual({ values: { name: 'Plant' }, errors: {} });
});

test('reports the first issue of a field', () => {
  expect(resolveValues({ name: '' }).errors.name.message).toBe('required');
});
