import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { assertValidPath } from '../../mobile/device/paths.js';

export function createFakeFileStorage(disk) {
  function resolvePath(relativePath) {
    assertValidPath(relativePath);
    return path.join(disk.documentDirectory, relativePath);
  }

  function prepareNewFile(relativePath) {
    disk.assertFreeSpace();
    const filePath = resolvePath(relativePath);
    if (fs.existsSync(filePath)) {
      throw new Error(`File ${relativePath} already exists`);
    }
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    return filePath;
  }

  return {
    getUri: (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    hasFile: async (relativePath) => fs.existsSync(resolvePath(relativePath)),
    async importFile(sourceUri, relativePath) {
      if (fs.statSync(fileURLToPath(sourceUri)).size === 0) {
        throw new Error(`Source file ${sourceUri} is empty`);
      }
      fs.renameSync(fileURLToPath(sourceUri), prepareNewFile(relativePath));
    },
    writeText: async (relativePath, text) => fs.writeFileSync(prepareNewFile(relativePath), text),
    writeBytes: async (relativePath, bytes) =>
      fs.writeFileSync(prepareNewFile(relativePath), bytes),
    readBase64: async (relativePath) => disk.readDocument(relativePath).toString('base64'),
    async readTail(relativePath, maxByteCount) {
      const bytes = disk.readDocument(relativePath);
      return { tailBytes: bytes.subarray(-maxByteCount), byteCount: bytes.length };
    },
    getFreeByteCount: async () => Infinity,
    hashFile: async (relativePath) =>
      createHash('sha256').update(disk.readDocument(relativePath)).digest('hex'),
    deleteFile: async (relativePath) => fs.rmSync(resolvePath(relativePath), { force: true }),
    deleteDirectory: async (relativePath) =>
      fs.rmSync(resolvePath(relativePath), { recursive: true, force: true }),
    deleteTemporaryFile: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
  };
}
