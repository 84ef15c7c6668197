import { createHash } from 'node:crypto';

import { v4 as createUuidV4 } from 'uuid';

/** Returns a source of ids and choices whose sequence depends only on `seed`. */
export function createSeededRandom(seed) {
  let drawCount = 0;

  function drawBytes() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest();
  }

  const drawInteger = () => drawBytes().readUInt32BE();

  return {
    drawInteger,
    pickValue: (values) => values[drawInteger() % values.length],
    createId: () => createUuidV4({ random: drawBytes() }),
  };
}
