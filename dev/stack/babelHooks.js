import { fileURLToPath, pathToFileURL } from 'node:url';

import { transformFileAsync } from '@babel/core';

import { SERVER_DIRECTORY } from './directories.js';

const SOURCE_URL_PREFIX = `${pathToFileURL(SERVER_DIRECTORY).href}/src/`;

/** Node's module `load` hook. Compiles the server's source with the Babel settings of its build. */
export async function load(url, context, nextLoad) {
  if (!url.startsWith(SOURCE_URL_PREFIX)) {
    return nextLoad(url, context);
  }
  const { code } = await transformFileAsync(fileURLToPath(url), {
    cwd: SERVER_DIRECTORY,
    sourceMaps: 'inline',
  });
  return { format: 'module', source: code, shortCircuit: true };
}
