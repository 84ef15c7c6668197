import { logoSchema } from '@rondalog/domain/logos.js';
import { MIME_TYPES } from '@rondalog/domain/sync/uploads.js';
import { teamSchema } from '@rondalog/domain/team.js';

export function patchTeam({ api }, changes) {
  return api.send({ method: 'PATCH', url: '/team', data: changes, responseSchema: teamSchema });
}

/** Uploads the PNG at `uri`, and returns its `{ id, sha256 }`. */
export function postLogo({ api }, uri) {
  return api.send({
    method: 'POST',
    url: '/logos',
    upload: { fields: {}, file: { uri, name: 'logo', type: MIME_TYPES.logo } },
    responseSchema: logoSchema,
  });
}
