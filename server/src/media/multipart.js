import { createHash } from 'node:crypto';
import { finished } from 'node:stream/promises';

import { BadRequestException, PayloadTooLargeException } from '@nestjs/common';
import createBusboy from 'busboy';

const PARSER_LIMITS = { files: 1, fields: 20, fieldSize: 1000 };
// Allowance for the fields, part headers and boundaries around the file.
const MAX_OVERHEAD_BYTES = 64_000;

function createTooLargeException(maxBytes) {
  return new PayloadTooLargeException(`file: exceeds ${maxBytes} bytes`);
}

function createMalformedException(reason) {
  return new BadRequestException(`body: must be multipart/form-data with one file (${reason})`);
}

function createParser({ headers }) {
  try {
    return createBusboy({ headers, limits: PARSER_LIMITS });
  } catch (error) {
    throw createMalformedException(error.message);
  }
}

/** Copies `stream` to `fileHandle`, one chunk at a time. Returns `{ sha256, byteCount }`. */
async function copyToFile(stream, fileHandle, maxBytes) {
  const hash = createHash('sha256');
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw createTooLargeException(maxBytes);
    }
    hash.update(chunk);
    await fileHandle.appendFile(chunk);
  }
  return { sha256: hash.digest('hex'), byteCount };
}

/** Returns `{ fields, file }`, where `file` is undefined if no file part is named "file". */
async function parseParts(request, fileHandle, getMaxBytes) {
  const parser = createParser(request);
  const fields = Object.create(null);
  let filePartName;
  let copyPromise;
  try {
    await new Promise((resolve, reject) => {
      const rejectMalformed = (reason) => reject(createMalformedException(reason));
      parser.on('field', (name, value) => {
        fields[name] = value;
      });
      parser.on('file', (name, stream) => {
        filePartName = name;
        copyPromise = copyToFile(stream, fileHandle, getMaxBytes(fields));
        copyPromise.catch(reject);
      });
      parser.on('filesLimit', () => rejectMalformed('More than one file'));
      parser.on('fieldsLimit', () => rejectMalformed(`More than ${PARSER_LIMITS.fields} fields`));
      parser.on('error', (error) => rejectMalformed(error.message));
      parser.on('finish', resolve);
      finished(request).catch((error) => rejectMalformed(error.message));
      // Not pipeline(), which on an error would destroy the socket before the refusal is sent.
      request.pipe(parser);
    });
  } catch (error) {
    request.unpipe(parser).resume();
    parser.destroy();
    throw error;
  }
  const file = await copyPromise;
  return { fields, file: filePartName === 'file' ? file : undefined };
}

/**
 * Streams the part "file" of the multipart `request` to `fileHandle`, and returns
 * `{ fields, sha256 }`. Fields may follow the file, so `getMaxBytes(fields)` returns the largest file
 * size that the fields received so far allow.
 */
export async function receiveMultipart(request, fileHandle, getMaxBytes) {
  if (Number(request.headers['content-length']) > getMaxBytes({}) + MAX_OVERHEAD_BYTES) {
    throw createTooLargeException(getMaxBytes({}));
  }
  const { fields, file } = await parseParts(request, fileHandle, getMaxBytes);
  if (!file) {
    throw new BadRequestException('file: is required, as a file part');
  }
  if (file.byteCount > getMaxBytes(fields)) {
    throw createTooLargeException(getMaxBytes(fields));
  }
  return { fields, sha256: file.sha256 };
}
