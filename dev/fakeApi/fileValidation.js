import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { MAX_UPLOAD_BYTES } from '@rondalog/domain/limits.js';
import { MIME_TYPES } from '@rondalog/domain/sync/uploads.js';
import { imageSize } from 'image-size';

import { HttpError } from './errors.js';

const MARKER_BYTE_COUNT = 32;
// The server decodes each image, which Hermes cannot. These markers detect a truncated one.
const FORMAT_MARKERS = {
  photo: { header: /^\xff\xd8\xff/, trailer: /\xff\xd9$/ },
  signature: { header: /^\x89PNG/, trailer: /IEND/ },
  logo: { header: /^\x89PNG/, trailer: /IEND/ },
  report: { header: /^%PDF-/, trailer: /%%EOF/ },
};

function hasFormatMarkers(bytes, { header, trailer }) {
  return (
    header.test(String.fromCharCode(...bytes.subarray(0, MARKER_BYTE_COUNT))) &&
    trailer.test(String.fromCharCode(...bytes.subarray(-MARKER_BYTE_COUNT)))
  );
}

function readImageSize(bytes) {
  try {
    const { width, height } = imageSize(bytes);
    return { width, height };
  } catch (error) {
    throw new HttpError(400, 'invalid_file', `file: ${error.message}`);
  }
}

/**
 * Returns `{ sha256 }`, with an image's `width` and `height`, or throws a 400 or 413. `fileType` is
 * 'photo', 'signature', 'logo' or 'report'.
 */
export function validateFile(bytes, fileType) {
  if (!bytes) {
    throw new HttpError(400, 'invalid_request', 'file: is required');
  }
  if (bytes.length > MAX_UPLOAD_BYTES[fileType]) {
    const message = `file: must not exceed ${MAX_UPLOAD_BYTES[fileType]} bytes`;
    throw new HttpError(413, 'payload_too_large', message);
  }
  if (!hasFormatMarkers(bytes, FORMAT_MARKERS[fileType])) {
    throw new HttpError(400, 'invalid_file', `file: must be a complete ${MIME_TYPES[fileType]}`);
  }
  const size = fileType === 'report' ? {} : readImageSize(bytes);
  return { ...size, sha256: bytesToHex(sha256(bytes)) };
}
