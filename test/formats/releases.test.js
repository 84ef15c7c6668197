import { expect, test } from 'vitest';

import { getWorkspaceVersion, listReleases } from './support/releases.js';

const appVersion = getWorkspaceVersion('mobile');

test('the current version has fixtures', () => {
  expect(listReleases(), 'Run `npm run fixtures:create`').toContain(appVersion);
});

test.each(['domain', 'server', 'dev'])("the workspace %s has the app's version", (name) => {
  expect(getWorkspaceVersion(name)).toBe(appVersion);
});
