// Compares the phones' tables with the server's, and the server's two copies of each record.
import { expect } from 'vitest';

const SERVER_TABLE_NAMES = {
  sites: 'sites',
  zones: 'zones',
  templates: 'templates',
  schedules: 'schedules',
  inspections: 'inspections',
  voids: 'voids',
  answers: null,
  findings: 'findings',
  actionPlans: 'action_plans',
  photos: 'photos',
};

function indexById(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns the pulled records of `entityType`, each with the columns of its row in the type's table. */
async function readSyncedRows({ server, team }, entityType) {
  const records = indexById(await server.listRecords(team, entityType));
  const tableName = SERVER_TABLE_NAMES[entityType];
  if (!tableName) {
    return records;
  }
  const tableRows = await server.listRows(team, tableName);
  const rows = tableRows.map((row) => ({ ...records.get(row.id), ...row }));
  expect(rows, `${tableName} has a row for each synced record`).toHaveLength(records.size);
  expect(rows, `${tableName} agrees with synced_records`).toMatchObject(
    rows.map(({ id }) => records.get(id)),
  );
  return indexById(rows);
}

export async function readServerRows({ server, team }) {
  const serverRows = { auditEvents: indexById(await server.listRows(team, 'audit_events')) };
  for (const entityType of Object.keys(SERVER_TABLE_NAMES)) {
    serverRows[entityType] = await readSyncedRows({ server, team }, entityType);
  }
  return serverRows;
}

function isVisible(user, entityType, row, serverRows) {
  const inspectionId = {
    inspections: row.id,
    voids: row.id,
    answers: row.inspectionId,
    photos: row.inspectionId,
  }[entityType];
  return (
    !inspectionId ||
    user.role === 'supervisor' ||
    serverRows.inspections.get(inspectionId).inspectorId === user.id
  );
}

/** Returns the columns that both tables have, with SQLite's values converted to PostgreSQL's. */
function pickSharedColumns(phoneRow, serverRow) {
  const columns = {};
  for (const [name, value] of Object.entries(phoneRow)) {
    if (typeof serverRow[name] === 'boolean') {
      columns[name] = value === 1;
    } else if (name in serverRow) {
      columns[name] = Array.isArray(serverRow[name]) ? JSON.parse(value) : value;
    }
  }
  return columns;
}

export async function expectPhoneToMatchServer(phone, serverRows) {
  for (const entityType of Object.keys(SERVER_TABLE_NAMES)) {
    const phoneRows = await phone.listRows(entityType);
    const expectedIds = [...serverRows[entityType].values()]
      .filter((row) => isVisible(phone.user, entityType, row, serverRows))
      .map((row) => row.id);
    expect(phoneRows.map((row) => row.id).sort(), `ids of ${entityType}`).toEqual(
      expectedIds.sort(),
    );
    for (const phoneRow of phoneRows) {
      const serverRow = serverRows[entityType].get(phoneRow.id);
      expect(serverRow, entityType).toMatchObject(pickSharedColumns(phoneRow, serverRow));
    }
  }
}

export async function expectNothingQueued(phone) {
  for (const tableName of [...Object.keys(SERVER_TABLE_NAMES), 'auditEvents']) {
    expect(await phone.listRows(`${tableName} WHERE syncState != 'synced'`), tableName).toEqual([]);
  }
  expect(await phone.listRows('uploads'), 'uploads').toEqual([]);
}
