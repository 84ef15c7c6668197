import { assertValidPath } from '@rondalog/mobile/device/paths.js';
import { createStore, delMany, entries, set } from 'idb-keyval';

import { encodeBase64, hashBlob, readBlob } from './blobs.js';

/**
 * Returns a `fileStorage` on IndexedDB, and `getFileName(uri)` for its files. URIs are object URLs.
 * They are all created here, because `getUri` is synchronous; no content is read until it is used.
 */
export async function openFileStorage() {
  const store = createStore('rondalog-files', 'files');
  const storedFiles = await entries(store);
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  function getUri(path) {
    assertValidPath(path);
    // As on a phone, a missing file has a URI that fails to load.
    return urisByPath.get(path) ?? `blob:${window.location.origin}/${path}`;
  }

  function getFileName(uri) {
    const path = [...urisByPath.keys()].find((storedPath) => urisByPath.get(storedPath) === uri);
    if (path === undefined) {
      throw new Error(`No stored file has uri "${uri}".`);
    }
    return path.split('/').at(-1);
  }

  async function createFile(path, blob) {
    assertValidPath(path);
    if (urisByPath.has(path)) {
      throw new Error(`A file already exists at path "${path}".`);
    }
    await set(path, blob, store);
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  async function deleteFiles(paths) {
    await delMany(paths, store);
    for (const path of paths) {
      URL.revokeObjectURL(getUri(path));
      urisByPath.delete(path);
    }
  }

  const fileStorage = {
    getUri,

    async hasFile(path) {
      return urisByPath.has(path);
    },

    async importFile(sourceUri, path) {
      const blob = await readBlob(sourceUri);
      if (blob.size === 0) {
        throw new Error(`The file at sourceUri "${sourceUri}" is empty.`);
      }
      await createFile(path, blob);
      URL.revokeObjectURL(sourceUri);
    },

    async writeText(path, text) {
      const mimeType = path.endsWith('.html') ? 'text/html' : 'text/plain';
      await createFile(path, new Blob([text], { type: `${mimeType};charset=utf-8` }));
    },

    async writeBytes(path, bytes) {
      // A tab needs the type to show a PDF; an image's type is detected from its content.
      const type = path.endsWith('.pdf') ? 'application/pdf' : '';
      await createFile(path, new Blob([bytes], { type }));
    },

    async readBase64(path) {
      return encodeBase64(await readBlob(getUri(path)));
    },

    async readTail(path, maxByteCount) {
      const blob = await readBlob(getUri(path));
      const tailBytes = new Uint8Array(await blob.slice(-maxByteCount).arrayBuffer());
      return { tailBytes, byteCount: blob.size };
    },

    async getFreeByteCount() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },

    async hashFile(path) {
      return hashBlob(await readBlob(getUri(path)));
    },

    async deleteFile(path) {
      await deleteFiles([path]);
    },

    async deleteDirectory(path) {
      assertValidPath(path);
      await deleteFiles(
        [...urisByPath.keys()].filter((filePath) => filePath.startsWith(`${path}/`)),
      );
    },

    async deleteTemporaryFile(uri) {
      URL.revokeObjectURL(uri);
    },
  };

  return { fileStorage, getFileName };
}
