const UNSHIPPED_SOURCE_PATTERN = /^(dev|test|bench|server)\/|\.test\.js$/;
const ENTRY_SOURCE = 'mobile/index.js';

/**
 * Returns the `sources` of a phone bundle's source map that must not ship. Expo writes each as a
 * path from the repository root, with a leading slash.
 */
export function listUnshippedSources(sources) {
  const sourcePaths = sources.map((source) => source.replace(/^\//, ''));
  // If the path format changed, the pattern would match nothing and every bundle would pass.
  if (!sourcePaths.includes(ENTRY_SOURCE)) {
    throw new Error(`sources does not contain ${ENTRY_SOURCE} as a path from the repository root.`);
  }
  return sourcePaths.filter((sourcePath) => UNSHIPPED_SOURCE_PATTERN.test(sourcePath));
}
