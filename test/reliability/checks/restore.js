import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';

import { userSchema } from '@rondalog/domain/team.js';

import { buildUser } from '../../server/builders.js';
import { runNodeCommand } from '../../server/commands.js';
import { signIn } from '../../sync/support/team.js';
import { assertNoDataLoss, assertOnlyErrorReplies } from '../support/assertions.js';
import { startDeployment } from '../support/deployment.js';
import { readCodeBlock } from '../support/deploymentPage.js';
import { createNetwork, hashBytes } from '../support/network.js';
import { addPhone, createPhones, recordInspections, syncConcurrently } from '../support/phones.js';
import { runCommand } from '../support/release.js';
import { addPasskey, createSupervisorClient } from '../support/requests.js';

// Enough unsent work to keep the phones uploading while the backup runs.
const INSPECTIONS_DURING_BACKUP = 3;

function runDocumentedScript({ releaseDirectory }, heading) {
  return runCommand('bash', ['-c', readCodeBlock(heading)], releaseDirectory);
}

/** Returns the number of files that phones sent while the backup ran. */
async function backUpDuringUploads({ deployment, network }) {
  await network.waitForRequest('POST /photos');
  const previousCount = network.sentFiles.size;
  await runDocumentedScript(deployment, 'Backup');
  return network.sentFiles.size - previousCount;
}

async function addMemberPhone({ deployment, network }, { api, team }) {
  const user = await api.send({
    method: 'POST',
    url: '/users',
    data: buildUser(),
    responseSchema: userSchema,
  });
  return addPhone({ deployment, network }, team, user);
}

async function restoreAfterMediaLoss(deployment) {
  await deployment.stopInstances('SIGTERM');
  await fs.rm(deployment.mediaDirectory, { recursive: true });
  await runDocumentedScript(deployment, 'Restore');
  const { exitCode, stderr } = await runNodeCommand(
    ['src/commands/replayUsers.js'],
    { DATABASE_URL: deployment.databaseUrl },
    deployment.listLogLines().join('\n'),
  );
  assert.equal(exitCode, 0, `user:replay failed: ${stderr}`);
  await deployment.startInstances();
}

/** Returns the number of photo rows. */
async function assertPhotosHaveFiles({ manager, mediaDirectory }) {
  const photos = await manager.query('SELECT "teamId", id, sha256 FROM photos');
  assert.ok(photos.length > 0, 'The restored database has no photo');
  for (const { teamId, id, sha256 } of photos) {
    const bytes = await fs.readFile(path.join(mediaDirectory, teamId, `${id}-${sha256}.jpg`));
    assert.equal(hashBytes(bytes), sha256, `The restored file of photo ${id} is damaged`);
  }
  return photos.length;
}

/** A session or passkey in the backup may be that of a phone that was lost afterwards. */
async function assertNoCredentials({ manager }) {
  const rows = await manager.query('SELECT id FROM sessions UNION ALL SELECT id FROM passkeys');
  assert.equal(rows.length, 0, `The restore kept ${rows.length} sessions and passkeys`);
}

export async function checkRestore(context, { restorePhoneCount: phoneCount }) {
  const deployment = await startDeployment(context);
  const network = createNetwork(deployment);
  const phones = await createPhones({ deployment, network }, { phoneCount, teamCount: 2 });
  const { status } = await addPasskey(await createSupervisorClient(deployment));
  assert.equal(status, 201, `Adding a passkey returned ${status}`);
  await recordInspections(phones);
  await syncConcurrently(phones);

  for (let index = 0; index < INSPECTIONS_DURING_BACKUP; index += 1) {
    await recordInspections(phones);
  }
  const [uploadCount] = await Promise.all([
    backUpDuringUploads({ deployment, network }),
    syncConcurrently(phones),
  ]);

  phones.push(await addMemberPhone({ deployment, network }, phones[0]));
  await recordInspections(phones);
  await syncConcurrently(phones);

  await restoreAfterMediaLoss(deployment);
  const restoredPhotoCount = await assertPhotosHaveFiles(deployment);
  await assertNoCredentials(deployment);

  const signedInPhones = await Promise.all(
    phones.map((phone) => signIn(deployment, phone, phone.user)),
  );
  await syncConcurrently(signedInPhones);

  assertOnlyErrorReplies(network, ['409 unknown_checkpoint']);
  const resentPhotoCount = (await assertPhotosHaveFiles(deployment)) - restoredPhotoCount;
  const inspectionCount = phoneCount * (1 + INSPECTIONS_DURING_BACKUP) + phones.length;
  return [
    `${phoneCount} phones uploaded ${uploadCount} files during the backup`,
    `All ${restoredPhotoCount} restored photo rows had their files; phones resent ${resentPhotoCount} more`,
    await assertNoDataLoss({ deployment, network, phones: signedInPhones, inspectionCount }),
  ];
}
