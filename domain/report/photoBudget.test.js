import { expect, test } from 'vitest';

import { buildPhoto } from '../../test/builders.js';
import { MAX_REPORT_HTML_BYTES } from '../limits.js';
import {
  createPhotoBudget,
  deductCopy,
  getInitialEdge,
  getReducedEdge,
  isCopyWithinBudget,
  MAX_PRINT_EDGE_PIXELS,
} from './photoBudget.js';

// An even share is 40,000 bytes.
const BUDGET = createPhotoBudget('', 300);

function buildCopy(byteCount, overrides) {
  return { base64: 'A'.repeat(byteCount), width: 400, height: 300, ...overrides };
}

test('counts the text in UTF-8 bytes', () => {
  expect(createPhotoBudget('é🙂', 1).remainingBytes).toBe(MAX_REPORT_HTML_BYTES - 6);
});

test('plans the largest useful copy when there are few photos', () => {
  expect(getInitialEdge(createPhotoBudget('', 30), buildPhoto())).toBe(MAX_PRINT_EDGE_PIXELS);
});

test('plans a larger copy after one that compressed well', () => {
  const nextBudget = deductCopy(BUDGET, buildCopy(4000));

  expect(getInitialEdge(nextBudget, buildPhoto())).toBeGreaterThan(
    getInitialEdge(BUDGET, buildPhoto()),
  );
});

test('accepts a detailed photo that takes two shares', () => {
  expect(isCopyWithinBudget(BUDGET, buildCopy(80_000))).toBe(true);
});

test('rejects a copy that takes three shares', () => {
  expect(isCopyWithinBudget(BUDGET, buildCopy(120_000))).toBe(false);
});

test('rejects a copy that leaves too little for the next photo', () => {
  const budget = { ...BUDGET, remainingBytes: 80_000, remainingPhotoCount: 2 };

  expect(isCopyWithinBudget(budget, buildCopy(70_000))).toBe(false);
});

test('allows the last copy exactly the remaining bytes', () => {
  const budget = { ...BUDGET, remainingBytes: 40_000, remainingPhotoCount: 1 };

  expect(isCopyWithinBudget(budget, buildCopy(40_000))).toBe(true);
  expect(isCopyWithinBudget(budget, buildCopy(40_001))).toBe(false);
});

test('more than halves the edge of a copy that takes four shares', () => {
  expect(getReducedEdge(BUDGET, buildCopy(160_000))).toBe(180);
});

test('throws if a copy of one pixel is too large', () => {
  const printCopy = buildCopy(160_000, { width: 1, height: 1 });

  expect(() => getReducedEdge(BUDGET, printCopy)).toThrow('No print copy fits in 40000 bytes');
});

test('throws if the text alone exceeds the limit', () => {
  const layoutHtml = 'a'.repeat(MAX_REPORT_HTML_BYTES + 1);

  expect(() => createPhotoBudget(layoutHtml, 1)).toThrow(RangeError);
});
