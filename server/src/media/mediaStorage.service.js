import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync, linkSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import { Dependencies, Injectable, StreamableFile } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { MIME_TYPES } from '@rondalog/domain/sync/uploads.js';

import { sendError } from '../http/errorReply.js';
import { FILE_FORMATS } from './fileFormats.js';

const TEMPORARY_DIRECTORY_NAME = 'tmp';
const FILE_NAME_PATTERN = /^(?<id>[0-9a-f-]{36})-(?<sha256>[0-9a-f]{64})\.[a-z]+$/;
const FILE_BATCH_SIZE = 500;

/** Returns an iterable of the entries of `directory`, which is missing until a team's first upload. */
function openDirectory(directory) {
  return fs.opendir(directory).catch((error) => {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    return [];
  });
}

/**
 * Unlike rename(), link() never replaces a file; an existing one has the same content. It is synchronous
 * because the team's lock is held, and the thread pool is busy decoding photos.
 */
function linkUnlessPresent(existingPath, newPath) {
  try {
    linkSync(existingPath, newPath);
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
}

async function syncDirectory(directory) {
  const directoryHandle = await fs.open(directory);
  try {
    await directoryHandle.sync();
  } finally {
    await directoryHandle.close();
  }
}

/**
 * The files under MEDIA_DIRECTORY. A `fileKey` is `{ teamId, id, fileType, sha256 }`. The hash is
 * part of the file's name, so different contents never compete for one path. A logo's key needs
 * no `sha256`, because its id derives from it.
 */
@Injectable()
@Dependencies(ConfigService)
export class MediaStorageService {
  constructor(configService) {
    this.mediaDirectory = configService.get('MEDIA_DIRECTORY');
  }

  /** Returns the result of `callback({ filePath, fileHandle })`, and then removes that file. */
  async runWithTemporaryFile(teamId, callback) {
    const directory = path.join(this.mediaDirectory, teamId, TEMPORARY_DIRECTORY_NAME);
    if (!existsSync(directory)) {
      // A missing volume must fail the upload: mkdir would create its path on another disk.
      await fs.access(this.mediaDirectory);
      await fs.mkdir(directory, { recursive: true });
    }
    const filePath = path.join(directory, randomUUID());
    const fileHandle = await fs.open(filePath, 'ax+');
    try {
      return await callback({ filePath, fileHandle });
    } finally {
      await fileHandle.close().finally(() => fs.unlink(filePath));
    }
  }

  /** Durably names each of `files`: a `fileKey` with the `temporaryPath` of its synced content. */
  async publishFiles(files) {
    const directories = new Set();
    for (const file of files) {
      const filePath = this.#getPath(file);
      linkUnlessPresent(file.temporaryPath, filePath);
      // The team's directory may itself be new.
      directories.add(path.dirname(filePath)).add(this.mediaDirectory);
    }
    await Promise.all(Array.from(directories, syncDirectory));
  }

  hasFile(fileKey) {
    return statSync(this.#getPath(fileKey), { throwIfNoEntry: false }) !== undefined;
  }

  /** For a file that was published. Throws if its whole directory is missing, as without the volume. */
  async isFileLost(fileKey) {
    if (this.hasFile(fileKey)) {
      return false;
    }
    await fs.access(path.dirname(this.#getPath(fileKey)));
    return true;
  }

  async openFile(fileKey) {
    const filePath = this.#getPath(fileKey);
    const { size } = await fs.stat(filePath);
    const fileHandle = await fs.open(filePath);
    return new StreamableFile(fileHandle.createReadStream(), {
      type: MIME_TYPES[fileKey.fileType],
      length: size,
    }).setErrorHandler(sendError);
  }

  async getByteCount(fileKey) {
    return (await fs.stat(this.#getPath(fileKey))).size;
  }

  readFile(fileKey) {
    return fs.readFile(this.#getPath(fileKey));
  }

  /** Opens the file only when the first chunk is requested. */
  async *readChunks(fileKey) {
    yield* createReadStream(this.#getPath(fileKey));
  }

  /** Returns the SHA-256 of the file's current content, in hexadecimal. */
  async hashFile(fileKey) {
    const runningHash = createHash('sha256');
    for await (const chunk of this.readChunks(fileKey)) {
      runningHash.update(chunk);
    }
    return runningHash.digest('hex');
  }

  /** Yields the team's published files, as arrays of `{ fileName, id, sha256 }`. */
  async *listFileBatches(teamId) {
    let batch = [];
    for await (const { name } of await openDirectory(path.join(this.mediaDirectory, teamId))) {
      const match = name.match(FILE_NAME_PATTERN);
      if (match) {
        batch.push({ fileName: name, ...match.groups });
      }
      if (batch.length === FILE_BATCH_SIZE) {
        yield batch;
        batch = [];
      }
    }
    yield batch;
  }

  removeFile(teamId, fileName) {
    return fs.rm(path.join(this.mediaDirectory, teamId, fileName), { force: true });
  }

  /** Removes the team's temporary files that were last written before the Date `cutoff`. */
  async removeTemporaryFiles(teamId, cutoff) {
    const directory = path.join(this.mediaDirectory, teamId, TEMPORARY_DIRECTORY_NAME);
    for await (const { name } of await openDirectory(directory)) {
      const filePath = path.join(directory, name);
      // An upload that ends meanwhile removes its own file.
      const stats = statSync(filePath, { throwIfNoEntry: false });
      if (stats && stats.mtime < cutoff) {
        await fs.rm(filePath, { force: true });
      }
    }
  }

  #getPath({ teamId, id, fileType, sha256 }) {
    // A logo's name does not match FILE_NAME_PATTERN, so it is never purged: an offline phone can
    // sign a report with any logo that the team has had.
    const baseName = fileType === 'logo' ? `logo-${id}` : `${id}-${sha256}`;
    const fileName = `${baseName}.${FILE_FORMATS[fileType].extension}`;
    return path.join(this.mediaDirectory, teamId, fileName);
  }
}
