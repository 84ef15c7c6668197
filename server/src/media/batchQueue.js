/**
 * Returns `enqueueItem(key, item)`, which returns that item's result. `processBatch(key, items)` returns
 * a result for each item. It runs at once, and then for the items that arrived under `key` meanwhile.
 */
export function createBatchQueue(processBatch) {
  const queuesByKey = new Map();

  async function drainQueue(key, queue) {
    while (queue.length > 0) {
      const entries = queue.splice(0);
      try {
        const results = await processBatch(
          key,
          entries.map(({ item }) => item),
        );
        entries.forEach(({ resolve }, index) => resolve(results[index]));
      } catch (error) {
        entries.forEach(({ reject }) => reject(error));
      }
    }
    queuesByKey.delete(key);
  }

  return function enqueueItem(key, item) {
    return new Promise((resolve, reject) => {
      const entry = { item, resolve, reject };
      if (queuesByKey.has(key)) {
        queuesByKey.get(key).push(entry);
      } else {
        queuesByKey.set(key, [entry]);
        drainQueue(key, queuesByKey.get(key));
      }
    });
  };
}
