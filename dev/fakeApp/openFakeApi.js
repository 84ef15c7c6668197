import { utf8ToBytes } from '@noble/hashes/utils.js';
import { Mutex } from 'async-mutex';

import { createFakeApi } from '../fakeApi.js';

export const BACKUP_FILE_NAME = 'backup.json';

/**
 * Resolves to a fake API that continues from its last write, or at first from the seed.
 * - `storage`: `get(fileName)` and `set(fileName, bytes)`, kept across reloads;
 * - `fetchSeedFile(fileName)`: resolves to the bytes of a file that seedFakeApi wrote.
 */
export async function openFakeApi({ storage, fetchSeedFile, readFilePart }) {
  const readFile = async (fileName) => (await storage.get(fileName)) ?? fetchSeedFile(fileName);
  const writeMutex = new Mutex();
  const writeFile = (fileName, bytes) =>
    writeMutex.runExclusive(() => storage.set(fileName, bytes));

  const fakeApi = createFakeApi({
    readFilePart,
    fileStore: { get: readFile, set: writeFile },
    onWrite: () => writeFile(BACKUP_FILE_NAME, utf8ToBytes(fakeApi.createBackup())),
  });
  fakeApi.restoreBackup(new TextDecoder().decode(await readFile(BACKUP_FILE_NAME)));
  return fakeApi;
}
