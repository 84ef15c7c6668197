import { expect, test } from 'vitest';

import { describeCells } from './cells.js';

function describeValue(value) {
  return describeCells({ cells: [value] })[0];
}

test.each([
  ['Yes (if failed)', true],
  ['✔\uFE0F', true],
  ['✅', true],
  ['☒', true],
  ['No (winter only)', false],
  ['Not required', false],
  ['No obligatorio', false],
  ['Yes / No', null],
  ['N/A', null],
])('reads the flag "%s" as %s', (value, expected) => {
  expect(describeValue(value).yesNo).toBe(expected);
});

test.each([
  ['Photo (if failed)', 'photoRequired'],
  ['Required (blank means yes)', 'required'],
  ['Evidence (photo)', 'photoRequired'],
  ['Item(s)', 'item'],
])('gives the heading "%s" the role %s', (value, expectedRole) => {
  expect(describeValue(value).headingRole).toBe(expectedRole);
});
