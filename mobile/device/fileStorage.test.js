// These tests run on the in-memory file system that expo-file-system ships for Jest. Like the native
// modules, it throws on an existing move target, a missing parent and the deletion of a missing file.
import { Directory, File, Paths } from 'expo-file-system';

import { fileStorage } from './fileStorage.js';

const PATH = 'media/photos/first.jpg';

function createTemporaryFile(content) {
  const file = new File(Paths.cache, 'temporary.jpg');
  file.writeSync(content);
  return file;
}

function readStoredText(path) {
  return new File(fileStorage.getUri(path)).text();
}

/** Native writes are not atomic: a full disk leaves the bytes written so far. */
async function writeUntilDiskIsFull(file) {
  file.writeSync('partial');
  throw new Error('write failed: ENOSPC (No space left on device)');
}

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

describe('getUri', () => {
  test('resolves against the current document directory', () => {
    fileStorage.getUri(PATH);

    jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/'));

    expect(fileStorage.getUri(PATH)).toBe('file:///moved/media/photos/first.jpg');
  });

  test('percent-encodes non-ASCII letters', () => {
    expect(fileStorage.getUri('Almacén.pdf')).toBe(`${Paths.document.uri}Almac%C3%A9n.pdf`);
  });
});

describe('importFile', () => {
  test('stores the content in new directories', async () => {
    await fileStorage.importFile(createTemporaryFile('photo').uri, PATH);

    expect(await readStoredText(PATH)).toBe('photo');
  });

  test('removes the source', async () => {
    const source = createTemporaryFile('photo');

    await fileStorage.importFile(source.uri, PATH);

    expect(source.exists).toBe(false);
  });

  test('keeps the other files of an existing directory', async () => {
    await fileStorage.writeText(PATH, 'first');

    await fileStorage.importFile(createTemporaryFile('second').uri, 'media/photos/second.jpg');

    expect(await readStoredText(PATH)).toBe('first');
  });

  test('rejects an empty source', async () => {
    await expect(fileStorage.importFile(createTemporaryFile('').uri, PATH)).rejects.toThrow(
      'empty',
    );

    expect(await fileStorage.hasFile(PATH)).toBe(false);
  });

  test('rejects a missing source', async () => {
    const sourceUri = `${Paths.cache.uri}evicted.jpg`;

    await expect(fileStorage.importFile(sourceUri, PATH)).rejects.toThrow('missing');
  });

  test('rejects an existing path and keeps its file', async () => {
    await fileStorage.writeText(PATH, 'evidence');
    const source = createTemporaryFile('replacement');

    await expect(fileStorage.importFile(source.uri, PATH)).rejects.toThrow('already exists');

    expect(await readStoredText(PATH)).toBe('evidence');
  });

  test('leaves no partial file if a move between volumes fills the disk', async () => {
    jest.spyOn(File.prototype, 'move').mockImplementation(writeUntilDiskIsFull);
    const source = createTemporaryFile('photo');

    await expect(fileStorage.importFile(source.uri, PATH)).rejects.toThrow('ENOSPC');

    expect(await fileStorage.hasFile(PATH)).toBe(false);
  });
});

describe('writeText', () => {
  test('stores UTF-8 text', async () => {
    await fileStorage.writeText(PATH, 'Almacén Nº 2 / Łódź 🧯');

    expect(await readStoredText(PATH)).toBe('Almacén Nº 2 / Łódź 🧯');
  });

  test('rejects an existing path, which the library would overwrite', async () => {
    await fileStorage.writeText(PATH, 'evidence');

    await expect(fileStorage.writeText(PATH, 'replacement')).rejects.toThrow('already exists');

    expect(await readStoredText(PATH)).toBe('evidence');
  });

  test('leaves no partial file on a full disk', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(function write() {
      return writeUntilDiskIsFull(this);
    });

    await expect(fileStorage.writeText(PATH, 'report')).rejects.toThrow('ENOSPC');

    expect(await fileStorage.hasFile(PATH)).toBe(false);
  });
});

describe('writeBytes', () => {
  test('rejects and deletes the truncated file that Android writes on a full disk', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(async function write(bytes) {
      this.writeSync(bytes.slice(0, 1));
    });

    await expect(fileStorage.writeBytes(PATH, Uint8Array.of(1, 2))).rejects.toThrow(
      'no space left',
    );
    expect(await fileStorage.hasFile(PATH)).toBe(false);
  });

  test('stores the bytes in new directories', async () => {
    await fileStorage.writeBytes(PATH, Uint8Array.of(0xff, 0xd8, 0x00));

    const storedBytes = await new File(fileStorage.getUri(PATH)).bytes();
    expect(Array.from(storedBytes)).toEqual([0xff, 0xd8, 0x00]);
  });

  test('rejects an existing path and keeps its file', async () => {
    await fileStorage.writeText(PATH, 'evidence');

    await expect(fileStorage.writeBytes(PATH, Uint8Array.of(1))).rejects.toThrow('already exists');

    expect(await readStoredText(PATH)).toBe('evidence');
  });
});

test('readBase64 gives the content in base64', async () => {
  await fileStorage.writeText(PATH, 'logo');

  expect(await fileStorage.readBase64(PATH)).toBe('bG9nbw==');
});

describe('hashFile', () => {
  test('gives the native SHA-256 digest', async () => {
    await fileStorage.writeText(PATH, 'photo');
    const expectedHash = await new File(Paths.document, PATH).digest('SHA-256');

    expect(await fileStorage.hashFile(PATH)).toBe(expectedHash);
  });

  test('rejects a missing file', async () => {
    await expect(fileStorage.hashFile(PATH)).rejects.toThrow('does not exist');
  });
});

describe('deletion', () => {
  test('deleteFile removes the file', async () => {
    await fileStorage.writeText(PATH, 'photo');

    await fileStorage.deleteFile(PATH);

    expect(await fileStorage.hasFile(PATH)).toBe(false);
  });

  test('deleteDirectory removes nested files', async () => {
    await fileStorage.writeText(PATH, 'photo');

    await fileStorage.deleteDirectory('media');

    expect(await fileStorage.hasFile(PATH)).toBe(false);
  });

  test('deleteDirectory refuses the document directory itself', async () => {
    await fileStorage.writeText(PATH, 'photo');

    await expect(fileStorage.deleteDirectory('')).rejects.toThrow('path ""');

    expect(await fileStorage.hasFile(PATH)).toBe(true);
  });

  test("deleteTemporaryFile keeps the user's own document", async () => {
    jest.spyOn(File.prototype, 'exists', 'get').mockReturnValue(true);
    const deleteFile = jest.spyOn(File.prototype, 'delete').mockImplementation();

    await fileStorage.deleteTemporaryFile('content://provider/document/1');

    expect(deleteFile).not.toHaveBeenCalled();
  });

  test('deleteTemporaryFile removes the file', async () => {
    const file = createTemporaryFile('photo');

    await fileStorage.deleteTemporaryFile(file.uri);

    expect(file.exists).toBe(false);
  });

  test.each([
    ['deleteFile', PATH],
    ['deleteDirectory', 'media'],
    ['deleteTemporaryFile', `${Paths.cache.uri}evicted.jpg`],
  ])('%s accepts a missing target', async (methodName, target) => {
    await expect(fileStorage[methodName](target)).resolves.toBeUndefined();
  });
});

test.each([
  [2, 'to'],
  [9, 'photo'],
])('readTail of up to %i bytes gives "%s" and the size', async (maxByteCount, expected) => {
  await fileStorage.writeText(PATH, 'photo');

  const { tailBytes, byteCount } = await fileStorage.readTail(PATH, maxByteCount);

  expect([String.fromCharCode(...tailBytes), byteCount]).toEqual([expected, 5]);
});
