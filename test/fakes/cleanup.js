// Imports nothing, so that Vitest's setup does not load SQLite and sharp for every test file.
const cleanupCallbacks = [];

export function addCleanupCallbacks(...callbacks) {
  cleanupCallbacks.push(...callbacks);
}

/** Deletes the databases and files of every phone created so far. */
export function disposeTestServices() {
  cleanupCallbacks.splice(0).forEach((cleanUp) => cleanUp());
}
