import { Mutex } from 'async-mutex';

const PRIORITY_COUNT = 1_000_000;

/**
 * Syncs all `phones` at once, with their requests in an order that `random` alone decides. Only the
 * phone that holds the mutex runs, and before each request it queues again with a random priority.
 */
export async function interleaveSyncs({ phones, random }) {
  const mutex = new Mutex();
  const acquireMutex = () => mutex.acquire(random.getInteger(PRIORITY_COUNT));

  function yieldMutex() {
    const pendingAcquisition = acquireMutex();
    mutex.release();
    return pendingAcquisition;
  }

  async function syncPhone(phone) {
    await acquireMutex();
    phone.onBeforeRequest = yieldMutex;
    try {
      await phone.runSync();
    } finally {
      phone.onBeforeRequest = null;
      mutex.release();
    }
  }

  await Promise.all(phones.map(syncPhone));
}
