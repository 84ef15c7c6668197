import { buildInsert, buildSelectByIds, findRowsById } from '../database/sql.js';
import { InspectionFile } from './media.entities.js';

const SELECT_FILES = buildSelectByIds(InspectionFile, ['id', 'inspectionId', 'sha256']);
const INSERT_FILES = buildInsert(InspectionFile);

/** Returns a Map from id to `{ id, inspectionId, sha256 }` for those of `ids` that the team has. */
export function findInspectionFiles(scope, ids) {
  return findRowsById(scope, SELECT_FILES, ids);
}

export async function insertInspectionFiles({ manager, teamId }, rows) {
  if (rows.length > 0) {
    await manager.query(INSERT_FILES, [teamId, JSON.stringify(rows)]);
  }
}
