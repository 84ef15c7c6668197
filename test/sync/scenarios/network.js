import { expect, test } from 'vitest';

import { listProblemGroups } from '../../../mobile/database/problemGroups.js';
import { hasUnsentWork } from '../../../mobile/database/syncStates.js';
import { removePhoto } from '../../../mobile/operations/photos.js';
import { dropReply, runBeforeReply } from '../../fakes/network.js';
import { addSiteWithZone, answerItems, getAnswerOwner } from '../../scenarios.js';
import { listRows, readStoredState } from '../../storedState.js';
import { completeFullInspection, expectServerToHoldPhoneData } from '../support/evidence.js';
import {
  addAnswerPhoto,
  invalidateRow,
  restartApp,
  startTeamDraft,
  syncPhones,
} from '../support/phones.js';

const WRITE_ROUTES = ['POST /sync', 'POST /photos', 'POST /files'];

async function deliverTwice(request, deliverRequest) {
  const [, response] = await Promise.all([deliverRequest(), deliverRequest()]);
  return response;
}

export function describeNetwork() {
  test('an answer that changes while it is in flight stays queued, then syncs', async ({
    server,
    team,
  }) => {
    const phone = await team.addPhone(team.inspector);
    const draft = await startTeamDraft(phone);
    await answerItems(phone, draft, ['compliant']);
    phone.network.interceptNext(
      'POST /sync',
      runBeforeReply(() => answerItems(phone, draft, ['na'])),
    );

    await syncPhones(phone);
    expect(await listRows(phone, 'answers')).toMatchObject([{ value: 'na', syncState: 'local' }]);
    await syncPhones(phone);

    expect(await server.listRecords(team, 'answers')).toMatchObject([{ value: 'na' }]);
  });

  test.for(WRITE_ROUTES)(
    'a lost reply to %s leaves one copy of everything',
    async (route, { server, team }) => {
      const phone = await team.addPhone(team.inspector);
      await completeFullInspection(phone);
      phone.network.interceptNext(route, dropReply);
      await Promise.allSettled([syncPhones(phone)]);

      phone.clock.advanceTime(30_000);
      await syncPhones(phone);

      await expectServerToHoldPhoneData(server, phone);
    },
  );

  test.for(WRITE_ROUTES)(
    'a retry that overlaps the first %s leaves one copy',
    async (route, { server, team }) => {
      const phone = await team.addPhone(team.inspector);
      await completeFullInspection(phone);
      phone.network.interceptNext(route, deliverTwice);

      await syncPhones(phone);

      await expectServerToHoldPhoneData(server, phone);
    },
  );

  test('an app that starts offline syncs when the network returns', async ({ server, team }) => {
    const previousSession = await team.addPhone(team.inspector);
    previousSession.networkStatus.setConnected(false);
    const phone = await restartApp(previousSession);
    await completeFullInspection(phone);
    await expect(syncPhones(phone)).rejects.toMatchObject({ code: 'network_unreachable' });

    phone.networkStatus.setConnected(true);
    await syncPhones(phone);

    await expectServerToHoldPhoneData(server, phone);
  });

  test('a phone resends everything to a restored database that has been written to', async ({
    server,
    team,
  }) => {
    const phone = await team.addPhone(team.inspector);
    const colleaguePhone = await team.addPhone(team.colleague);
    const backup = await server.createBackup();
    await completeFullInspection(phone);
    await syncPhones(phone);
    const { filePaths, signedContents } = await readStoredState(phone);
    await server.restoreBackup(backup);
    await addSiteWithZone(colleaguePhone, { siteName: 'Depot' });

    await syncPhones(colleaguePhone, phone);

    expect(await readStoredState(phone)).toMatchObject({
      filePaths,
      signedContents,
      sites: [{}, { name: 'Depot' }],
    });
    await expectServerToHoldPhoneData(server, phone);
  });

  test('an invalid record and a missing file among five inspections are listed, and all else syncs', async ({
    server,
    team,
  }) => {
    const phone = await team.addPhone(team.inspector);
    const photos = [];
    for (let index = 0; index < 5; index += 1) {
      photos.push(await addAnswerPhoto(phone, getAnswerOwner(await startTeamDraft(phone))));
    }
    await invalidateRow(phone, 'inspections', photos[0].inspectionId);
    await phone.fileStorage.deleteFile(photos[1].localUri);

    await syncPhones(phone);

    expect(await server.listRows(team, 'inspections')).toHaveLength(4);
    expect(await server.listRows(team, 'photos')).toHaveLength(3);
    expect(await listProblemGroups(phone.database, { limit: 10, offset: 0 })).toMatchObject([
      { subjectId: photos[0].inspectionId, problems: [{ errorCode: 'invalid_record' }] },
      { subjectId: photos[1].inspectionId, problems: [{ errorCode: 'file_missing' }] },
    ]);
  });

  test.for([
    ['before', (phone, deletePhoto) => deletePhoto()],
    [
      'during',
      (phone, deletePhoto) =>
        phone.network.interceptNext('POST /photos', runBeforeReply(deletePhoto)),
    ],
  ])(
    'a photo that is deleted %s its upload is deleted everywhere',
    async ([, scheduleDeletion], { team }) => {
      const phone = await team.addPhone(team.inspector);
      const supervisorPhone = await team.addPhone(team.supervisor);
      const owner = getAnswerOwner(await startTeamDraft(phone));
      const { id: photoId } = await addAnswerPhoto(phone, owner);
      await scheduleDeletion(phone, () => removePhoto(phone, { owner, photoId }));

      await syncPhones(phone, supervisorPhone, phone, supervisorPhone);

      const expectedState = { photos: [{ deletedAt: expect.any(String) }], filePaths: [] };
      expect(await readStoredState(phone)).toMatchObject(expectedState);
      expect(await readStoredState(supervisorPhone)).toMatchObject(expectedState);
      expect(await hasUnsentWork(phone.database)).toBe(false);
    },
  );
}
