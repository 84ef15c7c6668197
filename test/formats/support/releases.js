import fs from 'node:fs';
import path from 'node:path';

import { vi } from 'vitest';

import { ROOT_DIRECTORY } from '../../../dev/stack/directories.js';

const FORMATS_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/formats');
const RELEASE_PATTERN = /^\d+\.\d+\.\d+$/;
const UPGRADE_DURATION_MS = 60_000;

export const PUBLIC_URL = 'https://rondalog.invalid';

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

export function getWorkspaceVersion(workspaceName) {
  return readJson(path.join(ROOT_DIRECTORY, workspaceName, 'package.json')).version;
}

/** Returns the versions that have fixtures. */
export function listReleases() {
  return fs.readdirSync(FORMATS_DIRECTORY).filter((name) => RELEASE_PATTERN.test(name));
}

export function getFixturePath(release, ...pathSegments) {
  return path.join(FORMATS_DIRECTORY, release, ...pathSegments);
}

export function readFixture(release, ...pathSegments) {
  return readJson(getFixturePath(release, ...pathSegments));
}

/** Returns `{ storedAt, ids, contentHashes, passkeyAuthentication }`. */
export function readManifest(release) {
  return readFixture(release, 'manifest.json');
}

/**
 * Holds `Date` just after the time at which the fixtures of `release` were stored, when their
 * sessions had not expired. Returns the function that restores the clock.
 */
export function setClockToUpgradeTime(release) {
  vi.setSystemTime(Date.parse(readManifest(release).storedAt) + UPGRADE_DURATION_MS);
  return () => vi.useRealTimers();
}
