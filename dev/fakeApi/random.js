// Math.random, because Hermes has no crypto. These values protect nothing.
import { v4 as createUuidV4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

function getRandomInteger(limit) {
  return Math.floor(Math.random() * limit);
}

export function createRandomId() {
  const random = Uint8Array.from({ length: UUID_BYTE_COUNT }, () => getRandomInteger(256));
  return createUuidV4({ random });
}

export function createRandomDigits(digitCount) {
  return String(getRandomInteger(10 ** digitCount)).padStart(digitCount, '0');
}
