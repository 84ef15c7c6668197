// Jest loads and warms up the app again for each test file, which takes as long as about 15 tests.
// The `*.suite.js` files of a directory therefore run as one test file. To run one of them, give
// its name: npx jest test/app/screens -t '^findingEditor '
import fs from 'node:fs';
import path from 'node:path';

// Imported here, so that its hooks apply to every suite and not only to the first that imports it.
import './phone.js';

const SUITE_SUFFIX = '.suite.js';

/** Declares the tests of each suite file in `directory`, in a describe block with the file's name. */
export function describeSuites(directory) {
  const fileNames = fs.readdirSync(directory).filter((name) => name.endsWith(SUITE_SUFFIX));
  for (const fileName of fileNames.sort()) {
    describe(path.basename(fileName, SUITE_SUFFIX), () => {
      jest.requireActual(path.join(directory, fileName));
    });
  }
}
