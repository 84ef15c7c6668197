import { buildInsert, buildSelectByIds, findRowsById } from '../database/sql.js';
import { SignedRecord } from './inspection.entities.js';

const SELECT_SIGNED_IDS = buildSelectByIds(SignedRecord, ['id']);
const INSERT_SIGNED_IDS = buildInsert(SignedRecord);

/** Returns the Set of those finding, photo and logo `ids` that a completion names. */
export async function findSignedIds(scope, ids) {
  return new Set((await findRowsById(scope, SELECT_SIGNED_IDS, ids)).keys());
}

export async function insertSignedIds({ manager, teamId }, ids) {
  if (ids.length > 0) {
    await manager.query(INSERT_SIGNED_IDS, [teamId, JSON.stringify(ids.map((id) => ({ id })))]);
  }
}
