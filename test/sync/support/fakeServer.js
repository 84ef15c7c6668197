import { createFakeApi } from '../../../dev/fakeApi.js';
import { writeRecords } from '../../../dev/fakeApi/teamStore.js';

/** Returns the fake API as a server for createSyncTeam. */
export function createFakeServer() {
  const fakeApi = createFakeApi();

  function saveRecords(teamId, recordsByType) {
    const database = JSON.parse(fakeApi.createBackup());
    writeRecords(database.teamStores[teamId], recordsByType);
    fakeApi.restoreBackup(JSON.stringify(database));
  }

  return {
    ...fakeApi,
    saveRecords,
    waitForCode: fakeApi.getSignInCode,
    addTeam(team, recordsByType) {
      fakeApi.addTeam({ team });
      saveRecords(team.id, recordsByType);
    },
    saveUser: (user) => saveRecords(user.teamId, { users: [user] }),
  };
}
