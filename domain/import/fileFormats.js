import { ImportError } from './errors.js';

const ZIP_SIGNATURE = 'PK\x03\x04';
// Microsoft's compound file, which holds an .xls, a .doc or an encrypted .xlsx.
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
// A compound file names its streams in UTF-16.
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0');
const OTHER_SIGNATURES = ['\xFF\xD8\xFF', '\x89PNG', '{\\rtf', '<?xml', '<html', '<!DOCTYPE'];

function hasBytesAt(bytes, byteString, offset = 0) {
  return [...byteString].every((byte, index) => bytes[offset + index] === byte.charCodeAt(0));
}

function isEncrypted(bytes) {
  const firstByte = ENCRYPTED_STREAM_NAME.charCodeAt(0);
  return bytes.some(
    (byte, offset) => byte === firstByte && hasBytesAt(bytes, ENCRYPTED_STREAM_NAME, offset),
  );
}

export function isZipFile(bytes) {
  return hasBytesAt(bytes, ZIP_SIGNATURE);
}

/** Throws an ImportError if `bytes` start like a file that is neither a workbook nor a CSV. */
export function assertSupportedFormat(bytes) {
  if (hasBytesAt(bytes, '%PDF-')) {
    throw new ImportError('import_pdf', 'file: is a PDF');
  }
  if (hasBytesAt(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw isEncrypted(bytes)
      ? new ImportError('import_password_protected', 'file: is protected by a password')
      : new ImportError('import_old_format', 'file: has an old Office format, such as .xls');
  }
  if (OTHER_SIGNATURES.some((signature) => hasBytesAt(bytes, signature))) {
    throw new ImportError('import_unsupported_format', 'file: is neither a workbook nor a CSV');
  }
}

export function decodeUtf8(bytes) {
  // UTF-16 without a byte order mark can be valid UTF-8, but it has zero bytes.
  if (bytes.includes(0)) {
    throw new ImportError('import_not_utf8', 'file: is not UTF-8 text');
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('import_not_utf8', 'file: is not UTF-8 text');
  }
}
