import { FIELD_NAMES } from '@rondalog/domain/sync/records.js';

import { buildSelectList, TEAM_FILTER } from '../database/sql.js';
import { Photo } from './media.entities.js';

const SELECT_MARKED_COPIES = `
  SELECT ${buildSelectList(Photo, FIELD_NAMES.photos)} FROM photos
  WHERE "originalPhotoId" = ANY ($2) AND ${TEAM_FILTER}`;

/** Returns the team's photo records whose `originalPhotoId` is one of `photoIds`. */
export async function findMarkedCopies({ manager, teamId }, photoIds) {
  return photoIds.length === 0 ? [] : manager.query(SELECT_MARKED_COPIES, [teamId, photoIds]);
}
