import { AUDIT_SCHEMA } from './audit.js';
import { FILES_SCHEMA } from './files.js';
import { FINDINGS_SCHEMA } from './findings.js';
import { INSPECTIONS_SCHEMA } from './inspections.js';
import { LOCAL_STATE_SCHEMA } from './localState.js';
import { TEAM_SCHEMA } from './team.js';
import { TEMPLATES_SCHEMA } from './templates.js';

// Table and column names equal the API's entity types and field names. Synced tables have no
// foreign keys to each other, because a pull can deliver a child before its parent. Indexes use
// unixepoch() because timestamps with different UTC offsets do not sort as text.
export const INITIAL_SCHEMA = [
  LOCAL_STATE_SCHEMA,
  TEAM_SCHEMA,
  TEMPLATES_SCHEMA,
  INSPECTIONS_SCHEMA,
  FINDINGS_SCHEMA,
  FILES_SCHEMA,
  AUDIT_SCHEMA,
].join('');
