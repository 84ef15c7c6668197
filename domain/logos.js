// A `logo` is `{ id, sha256 }` of a PNG. The id derives from the hash, so no upload can change the
// file that an id names.
import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';

import { MAX_LOGO_EDGE_PIXELS } from './limits.js';
import { isSupervisor } from './permissions.js';
import { idField, sha256Field } from './sync/fields.js';

export const logoSchema = z.object({ id: idField, sha256: sha256Field });

export function getLogoId(teamId, sha256) {
  return createUuidV5(`logo/${sha256}`, teamId);
}

/** Returns the current logo of the `team` record, or null. */
export function getTeamLogo({ logoId, logoSha256 }) {
  return logoId ? { id: logoId, sha256: logoSha256 } : null;
}

/**
 * Returns `{ statusCode, errorCode, message }` if `user` cannot upload a logo of this size. Anyone
 * may upload one that a completion names (`isSigned`), which a restored server can lack.
 */
export function checkLogoUpload(user, { width, height, isSigned }) {
  if (!isSupervisor(user) && !isSigned) {
    const message = 'Only a supervisor may upload a logo that no completion names';
    return { statusCode: 403, errorCode: 'supervisor_required', message };
  }
  if (Math.max(width, height) > MAX_LOGO_EDGE_PIXELS) {
    const message = `file: must not be wider or taller than ${MAX_LOGO_EDGE_PIXELS} pixels`;
    return { statusCode: 400, errorCode: 'invalid_file', message };
  }
  return null;
}
