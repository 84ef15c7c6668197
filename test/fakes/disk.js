import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/**
 * Returns a phone's storage, backed by a temporary directory that `delete()` removes.
 * While `isFull` is true, every file write and every SQLite write fails.
 */
export function createFakeDisk() {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rondalog-test-'));
  const cacheDirectory = path.join(rootDirectory, 'cache');
  const disk = {
    isFull: false,
    documentDirectory: path.join(rootDirectory, 'documents'),

    assertFreeSpace() {
      if (disk.isFull) {
        throw new Error('write failed: ENOSPC (No space left on device)');
      }
    },

    /** Writes `content` to a new file in the cache and returns its URI. */
    writeTemporaryFile(content, extension) {
      disk.assertFreeSpace();
      const filePath = path.join(cacheDirectory, `${randomUUID()}.${extension}`);
      fs.writeFileSync(filePath, content);
      return pathToFileURL(filePath).href;
    },

    /** Returns the relative paths of all files in the document directory. */
    listDocuments() {
      return fs
        .readdirSync(disk.documentDirectory, { recursive: true })
        .filter((entry) => fs.statSync(path.join(disk.documentDirectory, entry)).isFile());
    },

    readDocument: (relativePath) =>
      fs.readFileSync(path.join(disk.documentDirectory, relativePath)),

    hasTemporaryFile: (uri) => fs.existsSync(fileURLToPath(uri)),

    listTemporaryFiles: () => fs.readdirSync(cacheDirectory),

    /** Moves the document directory and empties the cache, as an iOS update does. */
    simulateSystemUpdate() {
      const nextDirectory = path.join(rootDirectory, `documents-${randomUUID()}`);
      fs.renameSync(disk.documentDirectory, nextDirectory);
      disk.documentDirectory = nextDirectory;
      fs.rmSync(cacheDirectory, { recursive: true });
      fs.mkdirSync(cacheDirectory);
    },

    delete: () => fs.rmSync(rootDirectory, { recursive: true, force: true }),
  };
  fs.mkdirSync(cacheDirectory);
  fs.mkdirSync(disk.documentDirectory);
  return disk;
}
