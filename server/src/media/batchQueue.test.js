import { expect, test, vi } from 'vitest';

import { createBatchQueue } from './batchQueue.js';

async function doubleItems(key, items) {
  return items.map((item) => item * 2);
}

test('returns each item its own result', async () => {
  const enqueueItem = createBatchQueue(doubleItems);

  expect(await Promise.all([1, 2, 3].map((item) => enqueueItem('a', item)))).toEqual([2, 4, 6]);
});

test('makes one batch of the items that arrive while another is processed', async () => {
  const processBatch = vi.fn(doubleItems);
  const enqueueItem = createBatchQueue(processBatch);

  await Promise.all([1, 2, 3].map((item) => enqueueItem('a', item)));

  expect(processBatch.mock.calls).toEqual([
    ['a', [1]],
    ['a', [2, 3]],
  ]);
});

test("does not wait for another key's batch", async () => {
  const enqueueItem = createBatchQueue(
    vi.fn(doubleItems).mockReturnValueOnce(new Promise(() => {})),
  );
  enqueueItem('a', 1);

  expect(await enqueueItem('b', 2)).toBe(4);
});

test('rejects only the items of a batch that fails', async () => {
  const error = new Error('Connection lost');
  const enqueueItem = createBatchQueue(vi.fn(doubleItems).mockRejectedValueOnce(error));

  const outcomes = await Promise.allSettled([1, 2].map((item) => enqueueItem('a', item)));

  expect(outcomes).toMatchObject([{ reason: error }, { value: 4 }]);
});
