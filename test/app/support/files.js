import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { pressButton } from './actions.js';

export function readFile(uri) {
  return fs.readFileSync(fileURLToPath(uri));
}

/** Presses Share and returns the HTML that the fake printer has put between the PDF's markers. */
export async function shareReport({ services }) {
  await pressButton('Share');
  const pdfText = readFile(services.sharing.sharedFiles.at(-1).uri).toString();
  return pdfText.match(/^%PDF-1\.7\n(.*)\n%%EOF\n$/s)[1];
}

/** Returns the URIs of all photo files in the document directory. */
export function listPhotoFileUris({ services }) {
  return services.disk
    .listDocuments()
    .filter((path) => path.endsWith('.jpg'))
    .map(services.fileStorage.getUri);
}
