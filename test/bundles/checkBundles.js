// Exports the Android and iOS release bundles, and fails if one is too large or has unshipped code.
import { listUnshippedSources } from './bundleSources.js';
import { exportBundles, MAX_BUNDLE_MEGABYTES } from './exportBundles.js';

function checkBundle({ platform, format, bundleMegabytes, assetMegabytes, sources }) {
  console.log(
    `${platform}: ${bundleMegabytes.toFixed(2)} MB of ${format} from ${sources.length} ` +
      `sources, ${assetMegabytes.toFixed(2)} MB of assets`,
  );
  if (bundleMegabytes > MAX_BUNDLE_MEGABYTES) {
    console.error(`${platform}: the bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB.`);
    process.exitCode = 1;
  }
  for (const sourcePath of listUnshippedSources(sources)) {
    console.error(`${platform}: the bundle contains ${sourcePath}, which must not ship.`);
    process.exitCode = 1;
  }
}

console.log('Exporting the Android and iOS bundles…');
exportBundles().forEach(checkBundle);
