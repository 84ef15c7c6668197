import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { generateZip } from './zip.js';

const CHUNK = Buffer.alloc(65_536);
const LOCAL_HEADER_METHOD_OFFSET = 8;
const DEFLATE_METHOD = 8;

test('a streamed entry uses DEFLATE even at level 0, as sequential readers require', async () => {
  const archive = generateZip([{ path: 'a', chunks: [CHUNK] }], { compressionLevel: 0 });

  expect((await buffer(archive)).readUInt16LE(LOCAL_HEADER_METHOD_OFFSET)).toBe(DEFLATE_METHOD);
});

test("an entry's bytes are passed on without a copy", async () => {
  const chunks = await Readable.from(generateZip([{ path: 'a', bytes: CHUNK }])).toArray();

  expect(chunks).toContain(CHUNK);
});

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

  await vi.waitFor(() => expect(onEnd).toHaveBeenCalledOnce(), { timeout: 10_000 });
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
