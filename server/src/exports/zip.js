import { finished, Readable } from 'node:stream';

import ZipStream from 'zip-stream';

// Level 5 takes twice the time, and makes a sheet less than 10% smaller.
const DEFAULT_COMPRESSION_LEVEL = 3;
const MIN_CHUNK_BYTES = 4096;

function writeEntry(archive, { path, bytes, chunks }) {
  // A stream's size follows its data, so a sequential reader needs DEFLATE to find the data's end.
  const header = { name: path, store: bytes !== undefined, mode: 0o644 };
  const source = bytes ?? Readable.from(chunks, { objectMode: false });
  let stopWatching;
  return new Promise((resolve, reject) => {
    // A destroyed archive neither calls back nor releases its source.
    stopWatching = finished(archive, (error) => {
      source.destroy?.();
      reject(error);
    });
    archive.entry(source, header, (error) => {
      if (error) {
        reject(error);
      } else if (archive.writableNeedDrain) {
        archive.once('drain', resolve);
      } else {
        resolve();
      }
    });
  }).finally(() => stopWatching());
}

async function writeArchive(archive, entries, getComment) {
  for await (const entry of entries) {
    await writeEntry(archive, entry);
  }
  archive.setComment(getComment());
  archive.finalize();
}

/** zip-stream writes each field of a header as a chunk. Larger chunks are not copied. */
async function* joinSmallChunks(chunks) {
  const smallChunks = [];
  let smallByteCount = 0;
  for await (const chunk of chunks) {
    if (smallByteCount > 0 && smallByteCount + chunk.length >= MIN_CHUNK_BYTES) {
      yield Buffer.concat(smallChunks.splice(0));
      smallByteCount = 0;
    }
    if (chunk.length >= MIN_CHUNK_BYTES) {
      yield chunk;
    } else {
      smallChunks.push(chunk);
      smallByteCount += chunk.length;
    }
  }
  yield Buffer.concat(smallChunks);
}

/**
 * Yields the bytes of a ZIP archive, with ZIP64 records where sizes need them. An entry has a `path`,
 * and either the Buffer `bytes` or iterable `chunks`; only chunks are deflated, at `compressionLevel`.
 * `entries` and chunks are read only as fast as the archive is. If they throw, so does it, without
 * its end record.
 */
export async function* generateZip(entries, options = {}) {
  const { compressionLevel = DEFAULT_COMPRESSION_LEVEL, getComment = () => '' } = options;
  const archive = new ZipStream({
    level: compressionLevel,
    // Otherwise each read copies an entry's header and bytes into one new Buffer.
    readableObjectMode: true,
    readableHighWaterMark: 1,
  });
  writeArchive(archive, entries, getComment).catch((error) => archive.destroy(error));
  yield* joinSmallChunks(archive);
}
