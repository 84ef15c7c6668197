import { createHash } from 'node:crypto';

/** Returns generators whose output depends only on `seed` and on the order of the calls. */
export function createRandom(seed) {
  let callCount = 0;

  function getBytes() {
    callCount += 1;
    return createHash('sha256').update(`${seed}/${callCount}`).digest();
  }

  /** Returns an integer from 0 to `limit` - 1. */
  function getInteger(limit) {
    return getBytes().readUInt32BE() % limit;
  }

  /** Returns a version 4 UUID. */
  function createId() {
    const digits = getBytes().toString('hex', 0, 15);
    return digits.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
  }

  return {
    getInteger,
    pickElement: (elements) => elements[getInteger(elements.length)],
    createId,
  };
}
