// The ledger is every version of every row that a user's edit has stored on a phone. It is read from
// the phones' databases, so it also has an edit that committed just before its app was killed.

const EDITED_TABLE_NAMES = [
  'sites',
  'zones',
  'schedules',
  'inspections',
  'voids',
  'answers',
  'findings',
  'actionPlans',
  'auditEvents',
];

export function createLedger() {
  const tableNames = [...EDITED_TABLE_NAMES, 'photos', 'signedContents'];
  const rowsByTableName = Object.fromEntries(tableNames.map((tableName) => [tableName, []]));
  return { ...rowsByTableName, firstContentHashes: new Map() };
}

export async function recordEdits(ledger, phone) {
  for (const tableName of EDITED_TABLE_NAMES) {
    const rows = await phone.listRows(`${tableName} WHERE syncState = 'local'`);
    ledger[tableName].push(...rows.map((row) => ({ ...row, editorId: phone.user.id })));
  }
  ledger.photos.push(
    ...(await phone.listRows("photos WHERE syncState = 'local' OR uploadState != 'uploaded'")),
  );
  ledger.signedContents.push(...(await phone.listRows('signedContents')));
}

/** Notes the first completion of each inspection that the server holds. */
export async function recordCompletions({ server, team, ledger }) {
  for (const { id, contentHash } of await server.listRows(team, 'inspections')) {
    if (contentHash && !ledger.firstContentHashes.has(id)) {
      ledger.firstContentHashes.set(id, contentHash);
    }
  }
}
