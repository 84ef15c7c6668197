import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { pressButton } from './actions.js';

export function readFile(uri) {
  return fs.readFileSync(fileURLToPath(uri));
}

/** Presses Share and returns the shared file, in which the fake printer has put the PDF's HTML. */
export async function shareReport({ services }) {
  await pressButton('Share');
  return readFile(services.sharing.sharedFiles.at(-1).uri).toString();
}

/** Returns the URIs of all photo files in the document directory. */
export function listPhotoFileUris({ services }) {
  return services.disk
    .listDocuments()
    .filter((path) => path.endsWith('.jpg'))
    .map(services.fileStorage.getUri);
}
