import { fileStorage } from '@rondalog/mobile/device/fileStorage.js';
import { File } from 'expo-file-system';

function getStoredFile(fileName) {
  return new File(fileStorage.getUri(`fake-api/${fileName}`));
}

/** The options of openFakeApi on a phone. */
export const phoneFiles = {
  readFilePart: ({ uri }) => new File(uri).bytes(),
  storage: {
    async get(fileName) {
      const file = getStoredFile(fileName);
      return file.exists ? file.bytes() : undefined;
    },

    // Through a temporary file, so that a reload during the write leaves no partial backup.
    async set(fileName, bytes) {
      const temporaryFile = getStoredFile('temporary');
      temporaryFile.create({ intermediates: true, overwrite: true });
      await temporaryFile.write(bytes);
      await temporaryFile.move(getStoredFile(fileName), { overwrite: true });
    },
  },
};
