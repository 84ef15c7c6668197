import { INITIAL_SCHEMA } from './001-initialSchema/index.js';

/** Append only: a released script never changes, because phones have already applied it. */
export const MIGRATIONS = [INITIAL_SCHEMA];
