import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  databaseUrlSchema,
  parseEnvironment,
  portSchema,
} from '@rondalog/server/src/config/config.js';
import { z } from 'zod';

import { ROOT_DIRECTORY } from './directories.js';

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/rondalog_dev';

const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL),
  PORT: portSchema.default(3000),
  DEV_PREVIEW_PORT: portSchema.default(3001),
  DEV_EXPO_PORT: portSchema.default(8081),
});

/**
 * Adds the root `.env`, if it exists, to `process.env` and returns the development settings.
 * A variable that is already set is not replaced.
 */
export function loadSettings() {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  return parseEnvironment(settingsSchema, process.env);
}
