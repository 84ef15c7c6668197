import { finished, Readable } from 'node:stream';

import ZipStream from 'zip-stream';

const COMPRESSION_LEVEL = 5;

function writeEntry(archive, { path, chunks, isCompressed = true }) {
  return new Promise((resolve, reject) => {
    const source = Readable.from(chunks, { objectMode: false });
    // A destroyed archive neither calls back nor releases its source.
    const stopWatching = finished(archive, (error) => {
      source.destroy();
      reject(error);
    });
    archive.entry(source, { name: path, store: !isCompressed, mode: 0o644 }, (error) => {
      stopWatching();
      return error ? reject(error) : resolve();
    });
  });
}

async function writeArchive(archive, entries, getComment) {
  for await (const entry of entries) {
    await writeEntry(archive, entry);
  }
  archive.setComment(getComment());
  archive.finalize();
}

/**
 * Yields the bytes of a ZIP archive, with ZIP64 records where sizes need them. It reads the iterable
 * `entries` (`{ path, chunks, isCompressed? }`) and their iterable `chunks` only as fast as its own
 * bytes are read. If one of them throws, so does it, without ending the archive.
 */
export async function* generateZip(entries, getComment = () => '') {
  const archive = new ZipStream({ level: COMPRESSION_LEVEL });
  writeArchive(archive, entries, getComment).catch((error) => archive.destroy(error));
  yield* archive;
}
