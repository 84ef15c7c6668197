import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { assertValidPath } from './paths.js';

function getFile(path) {
  assertValidPath(path);
  return new File(Paths.document, path);
}

function getDirectory(path) {
  assertValidPath(path);
  return new Directory(Paths.document, path);
}

function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** Calls `writeContent(file)` for a new file at `path`, and deletes the partial file if it fails. */
export async function createFile(path, writeContent) {
  const file = getFile(path);
  if (file.exists) {
    throw new Error(`A file already exists at path "${path}".`);
  }
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  try {
    await writeContent(file);
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

export const fileStorage = {
  getUri(path) {
    return getFile(path).uri;
  },

  async hasFile(path) {
    return getFile(path).exists;
  },

  async importFile(sourceUri, path) {
    const source = new File(sourceUri);
    if (source.size === 0) {
      throw new Error(`The file at sourceUri "${sourceUri}" is missing or empty.`);
    }
    await createFile(path, (file) => source.move(file));
  },

  async writeText(path, text) {
    await createFile(path, (file) => file.write(text));
  },

  async writeBytes(path, bytes) {
    await createFile(path, async (file) => {
      await file.write(bytes);
      // Android makes one write call and ignores its count, which is short on a nearly full disk.
      if (file.size !== bytes.length) {
        throw new Error(`The file at path "${path}" is truncated: no space left on device.`);
      }
    });
  },

  async readBase64(path) {
    return getFile(path).base64();
  },

  async readTail(path, maxByteCount) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      const byteCount = handle.size;
      handle.offset = Math.max(0, byteCount - maxByteCount);
      return { tailBytes: await handle.readBytes(maxByteCount), byteCount };
    } finally {
      handle.close();
    }
  },

  async getFreeByteCount() {
    // Null if iOS cannot tell.
    return Paths.availableDiskSpace ?? Infinity;
  },

  async hashFile(path) {
    return getFile(path).digest('SHA-256');
  },

  async deleteFile(path) {
    deleteIfExists(getFile(path));
  },

  async deleteDirectory(path) {
    deleteIfExists(getDirectory(path));
  },

  async deleteTemporaryFile(uri) {
    // For an image of unknown MIME type, Android's picker returns the `content:` URI of the original.
    if (uri.startsWith('file:')) {
      deleteIfExists(new File(uri));
    }
  },
};
