// A `phone` is a session of the app's own code on its own SQLite database, with its `user` and `team`.
import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { MAX_PHOTO_EDGE_PIXELS } from '@rondalog/domain/limits.js';
import sharp from 'sharp';

import { hasUnsentWork } from '../../../mobile/database/syncStates.js';
import { saveFinding } from '../../../mobile/operations/findings.js';
import { runSync } from '../../../mobile/sync/runSync.js';
import { applyPush } from '../../../server/src/sync/push.js';
import { createTeam } from '../../../server/src/team/teams.js';
import { createUser } from '../../../server/src/users/userRecords.js';
import { buildItems, buildTemplate } from '../../builders.js';
import { createTestServices } from '../../fakes/services.js';
import { buildSiteRecord, buildZoneRecord } from '../../records.js';
import { createPhotographs } from '../../report/photographs.js';
import {
  addPhotos,
  answerItems,
  createFindingTarget,
  FINDING_FIELDS,
  getAnswerOwner,
  signDraft,
} from '../../scenarios.js';
import { buildTeamFields, buildUser } from '../../server/builders.js';
import { startTeamDraft } from '../../sync/support/phones.js';
import { signIn } from '../../sync/support/team.js';
import { waitUntil } from './waitUntil.js';

/** Two photos and a signature. */
export const FILES_PER_INSPECTION = 3;

const ITEM_COUNT = 20;
const SYNC_TIMEOUT_MS = 600_000;
// The app's delay after a failed sync.
const RETRY_DELAY_MS = 30_000;
const TRANSIENT_ERROR_CODES = ['network_unreachable', 'request_timeout', 'server_unavailable'];

const photographs = await createPhotographs(7, MAX_PHOTO_EDGE_PIXELS);
let photoCount = 0;

/**
 * The photographs already have their final size, and encoding them again would take CPU time from
 * the server.
 */
function createCopyingResizer(disk) {
  return {
    async resizeToFile(uri) {
      const jpeg = await fs.readFile(fileURLToPath(uri));
      const { width, height } = await sharp(jpeg).metadata();
      return { uri: disk.writeTemporaryFile(jpeg, 'jpg'), width, height };
    },
  };
}

function addPhotograph(phone, owner) {
  photoCount += 1;
  return addPhotos(phone, owner, { content: photographs[photoCount % photographs.length].jpeg });
}

/** Runs one sync. Returns true if it succeeded and left nothing unsent. */
export async function attemptSync(phone) {
  try {
    await runSync(phone);
    return !(await hasUnsentWork(phone.database));
  } catch (error) {
    if (!TRANSIENT_ERROR_CODES.includes(error.code)) {
      throw error;
    }
    return false;
  }
}

/** Repeats the sync as the app's timer does, but advances the phone's clock instead of waiting. */
function syncUntilSent(phone) {
  function syncAfterDelay() {
    phone.clock.advanceTime(RETRY_DELAY_MS);
    return attemptSync(phone);
  }
  return waitUntil('a phone has sent all its work', syncAfterDelay, SYNC_TIMEOUT_MS);
}

export function syncConcurrently(phones) {
  return Promise.all(phones.map(syncUntilSent));
}

async function recordInspection(phone) {
  const draft = await startTeamDraft(phone);
  await answerItems(phone, draft, ['noncompliant', ...Array(ITEM_COUNT - 1).fill('compliant')]);
  await addPhotograph(phone, getAnswerOwner(draft));
  const target = createFindingTarget(phone, draft);
  await addPhotograph(phone, target);
  await saveFinding(phone, { target, fields: FINDING_FIELDS });
  await signDraft(phone, draft);
}

/** Signs one inspection on each of `phones`, offline. */
export function recordInspections(phones) {
  return Promise.all(phones.map(recordInspection));
}

/** Returns a phone on which `user` has signed in with a mailed code and synced. */
export async function addPhone({ deployment, network }, team, user) {
  const services = createTestServices({ httpAdapter: network.createAdapter(user.id) });
  const imageResizer = createCopyingResizer(services.disk);
  const phone = await signIn(deployment, { ...services, imageResizer, team, user }, user);
  await syncUntilSent(phone);
  return phone;
}

async function createTeamPhones({ deployment, network }, phoneCount) {
  const { manager } = deployment;
  const { supervisor } = await createTeam(manager, buildTeamFields());
  const template = buildTemplate({ items: buildItems([ITEM_COUNT]) });
  const site = buildSiteRecord();
  const zone = buildZoneRecord(site);
  await applyPush(manager, supervisor, { templates: [template], sites: [site], zones: [zone] });
  const team = { template, location: { siteId: site.id, zoneId: zone.id } };
  const users = [supervisor];
  while (users.length < phoneCount) {
    users.push(await createUser(manager, buildUser({ teamId: supervisor.teamId })));
  }
  return Promise.all(users.map((user) => addPhone({ deployment, network }, team, user)));
}

/** Returns `phoneCount` phones in `teamCount` teams. Each team's first phone is its supervisor's. */
export async function createPhones({ deployment, network }, { phoneCount, teamCount }) {
  const phones = [];
  while (phones.length < phoneCount) {
    phones.push(...(await createTeamPhones({ deployment, network }, phoneCount / teamCount)));
  }
  return phones;
}
