import { expect, test } from 'vitest';

import { listUnshippedSources } from './bundleSources.js';

const ENTRY_SOURCE = '/mobile/index.js';

test.each([
  'dev/browser/services.js',
  'test/fakes/clock.js',
  'bench/phone/report.js',
  'server/src/main.js',
  'mobile/device/clock.test.js',
])('lists %s', (sourcePath) => {
  expect(listUnshippedSources([ENTRY_SOURCE, `/${sourcePath}`])).toEqual([sourcePath]);
});

test.each(['/domain/time.js', '/mobile/device/clock.js', '/node_modules/library/dev/index.js'])(
  'does not list %s',
  (source) => {
    expect(listUnshippedSources([ENTRY_SOURCE, source])).toEqual([]);
  },
);

test('throws if the paths are not relative to the repository root', () => {
  expect(() => listUnshippedSources(['index.js', '../dev/index.js'])).toThrow('mobile/index.js');
});
