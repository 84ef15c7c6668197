import { Mutex } from 'async-mutex';

/**
 * Syncs all `phones` at once, with their requests in an order that `random` alone decides. Only the
 * phone that holds the mutex runs, and before each request it queues again with a random priority.
 */
export async function interleaveSyncs({ phones, random }) {
  const mutex = new Mutex();

  function yieldMutex() {
    const pendingAcquisition = mutex.acquire(random.drawInteger());
    mutex.release();
    return pendingAcquisition;
  }

  async function syncPhone(phone) {
    await mutex.acquire(random.drawInteger());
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
