import { BadRequestException } from '@nestjs/common';
import sharp from 'sharp';

// Decoding a progressive JPEG takes up to 8 bytes of memory per pixel.
const MAX_PIXEL_COUNT = 4096 * 4096;
// PDF readers look for the end marker in this many bytes at the end of the file.
const PDF_TRAILER_BYTES = 1024;

const PNG_FORMAT = {
  name: 'PNG',
  extension: 'png',
  magicBytes: Buffer.from('89504e470d0a1a0a', 'hex'),
};

export const FILE_FORMATS = {
  photo: { name: 'JPEG', extension: 'jpg', magicBytes: Buffer.from('ffd8ff', 'hex') },
  signature: PNG_FORMAT,
  logo: PNG_FORMAT,
  report: { name: 'PDF', extension: 'pdf', magicBytes: Buffer.from('%PDF-') },
};

// Each file is decoded once, and the cache would keep it open.
sharp.cache(false);
// Decoding is sequential, so more threads for one image would only wait for each other.
sharp.concurrency(1);

function createInvalidFileException(reason) {
  return new BadRequestException(`file: ${reason}`, { errorCode: 'invalid_file' });
}

async function readBytes(fileHandle, position, byteCount) {
  const { buffer } = await fileHandle.read(Buffer.alloc(byteCount), { position });
  return buffer;
}

async function assertCompletePdf(fileHandle) {
  const { size } = await fileHandle.stat();
  const trailer = await readBytes(
    fileHandle,
    Math.max(size - PDF_TRAILER_BYTES, 0),
    PDF_TRAILER_BYTES,
  );
  if (!trailer.includes('%%EOF')) {
    throw createInvalidFileException('is a truncated PDF');
  }
}

async function decodeImage(filePath, formatName) {
  // sharp's own message can contain the path.
  function throwUndecodable() {
    throw createInvalidFileException(`is a truncated or corrupt ${formatName}`);
  }
  const image = sharp(filePath, { limitInputPixels: false, ignoreIcc: true });
  const { width, height, autoOrient } = await image.metadata().catch(throwUndecodable);
  if (width * height > MAX_PIXEL_COUNT) {
    throw createInvalidFileException(`exceeds ${MAX_PIXEL_COUNT} pixels`);
  }
  // metadata() reads only the header. To reach the last row sharp decodes every row. resize() is
  // faster, but accepts a JPEG that is truncated or corrupt in its last 64 rows.
  await image
    .extract({ left: 0, top: height - 1, width: 1, height: 1 })
    .raw()
    .toBuffer()
    .catch(throwUndecodable);
  return { width: autoOrient.width, height: autoOrient.height };
}

/**
 * Throws a 400 unless the open file has the format of `fileType`. Returns an image's upright
 * `{ width, height }`, and `{}` for a report.
 */
export async function validateFile({ filePath, fileHandle }, fileType) {
  const { name, magicBytes } = FILE_FORMATS[fileType];
  const firstBytes = await readBytes(fileHandle, 0, magicBytes.length);
  // Checked first, so that sharp runs no decoder of another format.
  if (!firstBytes.equals(magicBytes)) {
    throw createInvalidFileException(`must be a ${name}`);
  }
  if (fileType === 'report') {
    await assertCompletePdf(fileHandle);
    return {};
  }
  return decodeImage(filePath, name);
}
