import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import { failWithNetworkError } from '../../test/fakes/httpAdapter.js';
import { createJpeg, createPng } from '../../test/images.js';
import { signDraft } from '../../test/scenarios.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import { addTeamFinding, startTeamDraft, syncPhones } from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { getTeam } from '../database/teams.js';
import { runSync } from '../sync/runSync.js';
import { generateFollowUp } from './generateFollowUp.js';
import { downloadAndGenerateReport, findStoredReport } from './generateReport.js';
import { pickTeamLogo, updateTeam } from './team.js';

let server;
let supervisorPhone;
let inspectorPhone;
let secondSupervisorPhone;

beforeEach(async () => {
  server = createFakeServer();
  const team = await createSyncTeam(server);
  supervisorPhone = await team.addPhone(team.supervisor);
  secondSupervisorPhone = await team.addPhone(team.secondSupervisor);
  inspectorPhone = await team.addPhone(team.inspector);
});

async function pickLogo(content) {
  await supervisorPhone.photoPicker.queueImage({ content });
  await pickTeamLogo(supervisorPhone);
}

/** Sets a logo, and syncs the inspector's phone. */
async function distributeLogo(content) {
  await pickLogo(content);
  await syncPhones(inspectorPhone);
}

async function signInspection() {
  const draft = await startTeamDraft(inspectorPhone);
  await signDraft(inspectorPhone, draft);
  return draft;
}

/** Returns the bytes of the logo in the last PDF that `phone` printed, or null. */
function getPrintedLogo({ printer }) {
  const match = printer.printJobs.at(-1).html.match(/data:image\/png;base64,([^"]+)/);
  return match && Buffer.from(match[1], 'base64');
}

async function printLogo(phone, inspection) {
  await downloadAndGenerateReport(phone, inspection);
  return getPrintedLogo(phone);
}

describe('a picked image', () => {
  test('stays transparent in the report', async () => {
    const create = { width: 8, height: 8, channels: 4, background: 'transparent' };
    await distributeLogo(await sharp({ create }).png().toBuffer());

    const logo = await printLogo(inspectorPhone, await signInspection());

    expect(await sharp(logo).stats()).toMatchObject({ isOpaque: false });
  });

  test.each([
    [
      { width: 3000, height: 100 },
      { width: 600, height: 20 },
    ],
    [
      { width: 100, height: 3000 },
      { width: 20, height: 600 },
    ],
  ])('of %o is reduced to %o', async (size, expectedSize) => {
    await distributeLogo(await createJpeg(size));

    const logo = await printLogo(inspectorPhone, await signInspection());

    expect(await sharp(logo).metadata()).toMatchObject(expectedSize);
  });

  test('is refused if it cannot be decoded', async () => {
    await expect(pickLogo(Buffer.from('text'))).rejects.toMatchObject({ code: 'invalid_file' });
  });

  test('does not become the logo if its upload fails', async () => {
    supervisorPhone.network.interceptNext('POST /logos', failWithNetworkError);

    await expect(pickLogo()).rejects.toMatchObject({ code: 'network_unreachable' });

    expect((await getTeam(supervisorPhone.database)).logoId).toBeNull();
  });
});

describe('after one sync, a new logo is printed offline', () => {
  beforeEach(async () => {
    await distributeLogo();
    server.switches.offline = true;
  });

  test('in a report', async () => {
    expect(await printLogo(inspectorPhone, await signInspection())).not.toBeNull();
  });

  test('in a follow-up', async () => {
    const { findingId } = await addTeamFinding(inspectorPhone);

    await generateFollowUp(inspectorPhone, { findingIds: [findingId], scope: '', language: 'en' });

    expect(getPrintedLogo(inspectorPhone)).not.toBeNull();
  });
});

describe('a report that is signed before the phone has the logo’s file', () => {
  let inspection;

  beforeEach(async () => {
    await pickLogo();
    const { logoId } = await getTeam(supervisorPhone.database);
    inspectorPhone.network.interceptNext(`GET /logos/${logoId}`, failWithNetworkError);
    await runSync(inspectorPhone);
    inspection = await signInspection();
  });

  test('is built offline, and marked as lacking the logo', async () => {
    server.switches.offline = true;

    await downloadAndGenerateReport(inspectorPhone, inspection);

    expect((await findStoredReport(inspectorPhone, inspection)).isLogoMissing).toBe(true);
  });

  test('gains the logo when it is rebuilt online', async () => {
    server.switches.offline = true;
    await downloadAndGenerateReport(inspectorPhone, inspection);
    server.switches.offline = false;

    expect(await printLogo(inspectorPhone, inspection)).not.toBeNull();
    expect((await findStoredReport(inspectorPhone, inspection)).isLogoMissing).toBe(false);
  });

  test('is no longer reused once a sync has brought the logo', async () => {
    server.switches.offline = true;
    await downloadAndGenerateReport(inspectorPhone, inspection);
    server.switches.offline = false;

    await syncPhones(inspectorPhone);

    expect(await findStoredReport(inspectorPhone, inspection)).toBeNull();
  });

  test('does not print a download whose hash differs', async () => {
    const { logoId } = await getTeam(inspectorPhone.database);
    const response = { status: 200, headers: {}, data: await createPng() };
    inspectorPhone.network.interceptNext(`GET /logos/${logoId}`, async () => response);

    expect(await printLogo(inspectorPhone, inspection)).toBeNull();
  });
});

describe('a second phone rebuilds a report with the logo that was signed', () => {
  let backup;
  let inspection;

  beforeEach(async () => {
    backup = server.createBackup();
    await distributeLogo(await createPng({ width: 77 }));
    inspection = await signInspection();
    await syncPhones(inspectorPhone);
  });

  async function expectSignedLogo() {
    await syncPhones(secondSupervisorPhone);
    const logo = await printLogo(secondSupervisorPhone, inspection);
    expect(await sharp(logo).metadata()).toMatchObject({ width: 77 });
  }

  test('after the logo is replaced', async () => {
    await pickLogo();

    await expectSignedLogo();
  });

  test('after the logo is removed', async () => {
    await updateTeam(supervisorPhone, { logoSha256: null });

    await expectSignedLogo();
  });

  test('after a backup without the logo is restored', async () => {
    await distributeLogo();
    server.restoreBackup(backup);

    await syncPhones(inspectorPhone);

    await expectSignedLogo();
  });

  test('after the first resend to a restored server fails', async () => {
    server.restoreBackup(backup);
    inspectorPhone.network.interceptNext('POST /logos', failWithNetworkError);

    await syncPhones(inspectorPhone, inspectorPhone);

    await expectSignedLogo();
  });
});

test('an inspector stops resending a logo that the restored server refuses', async () => {
  const backup = server.createBackup();
  await distributeLogo();
  server.restoreBackup(backup);

  await syncPhones(inspectorPhone, inspectorPhone);

  const routes = inspectorPhone.network.listRoutes();
  expect(routes.filter((route) => route === 'POST /logos')).toHaveLength(1);
});
