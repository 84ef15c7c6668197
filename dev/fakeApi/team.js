import { checkLogoUpload, getLogoId } from '@rondalog/domain/logos.js';
import { buildTeamEvent } from '@rondalog/domain/sync/auditEvents.js';
import { isSameRecord, toRecord } from '@rondalog/domain/sync/records.js';
import { MIME_TYPES } from '@rondalog/domain/sync/uploads.js';
import { applyTeamChanges, teamChangesSchema } from '@rondalog/domain/team.js';

import { assertFound, assertNoRefusal, assertSupervisor, parseRequest } from './errors.js';
import { receiveFile } from './media.js';
import { createRandomId } from './random.js';
import { writeRecords } from './teamStore.js';

export function updateTeam({ store, user, body }) {
  assertSupervisor(user);
  const changes = parseRequest(teamChangesSchema, body);
  const previous = toRecord('teams', store.teams[user.teamId]);
  const team = applyTeamChanges(previous, changes);
  assertFound(!changes.logoSha256 || store.logos[team.logoId]);
  if (!isSameRecord('teams', previous, team)) {
    const id = createRandomId();
    const receivedAt = new Date().toISOString();
    writeRecords(store, { teams: [team] });
    store.auditEvents[id] = buildTeamEvent({ id, actor: user, previous, team, receivedAt });
  }
  return { body: team };
}

export async function uploadLogo(context) {
  const { store, user } = context;
  const { sha256, ...dimensions } = await receiveFile(context, 'logo');
  const id = getLogoId(user.teamId, sha256);
  assertNoRefusal(checkLogoUpload(user, { ...dimensions, isSigned: store.signedIds.includes(id) }));
  store.logos[id] = { id, sha256 };
  return { body: store.logos[id] };
}

export async function downloadLogo({ store, fileStore, id }) {
  assertFound(Object.hasOwn(store.logos, id));
  return { bytes: await fileStore.get(store.logos[id].sha256), mimeType: MIME_TYPES.logo };
}
