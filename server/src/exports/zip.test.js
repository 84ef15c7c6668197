import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { generateZip } from './zip.js';

const CHUNK = Buffer.alloc(65_536);

test('a reader that stops also ends the source of the current entry', async () => {
  const onEnd = vi.fn();
  function* generateEndlessChunks() {
    try {
      while (true) {
        yield CHUNK;
      }
    } finally {
      onEnd();
    }
  }
  const archive = generateZip([{ path: 'a', chunks: generateEndlessChunks() }]);
  await archive.next();
  await archive.next();

  await archive.return();

  await vi.waitFor(() => expect(onEnd).toHaveBeenCalledOnce());
});

test('an entry that fails leaves the archive without an end record', async () => {
  function* generateFailingChunks() {
    yield CHUNK;
    throw new Error('EIO');
  }
  const chunks = [];
  async function readArchive() {
    for await (const chunk of generateZip([{ path: 'a', chunks: generateFailingChunks() }])) {
      chunks.push(chunk);
    }
  }

  await expect(readArchive()).rejects.toThrow('EIO');

  expect(Buffer.concat(chunks).includes('PK\x05\x06')).toBe(false);
});

test('entries are not read ahead of a reader that waits', async () => {
  let entryCount = 0;
  function* generateEntries() {
    for (; entryCount < 100; entryCount += 1) {
      yield { path: String(entryCount), bytes: CHUNK };
    }
  }

  await generateZip(generateEntries()).next();
  await setImmediate();

  expect(entryCount).toBeLessThan(4);
});
