// The ledger is every version of every row that a user's edit has stored on a phone. It is read from
// the phones' databases, so it also has an edit that committed just before its app was killed.

const EDITED_TABLE_NAMES = [
  'sites',
  'zones',
  'inspections',
  'answers',
  'findings',
  'actionPlans',
  'auditEvents',
];

export function createLedger() {
  const tableNames = [...EDITED_TABLE_NAMES, 'photos', 'signedContents'];
  return Object.fromEntries(tableNames.map((tableName) => [tableName, []]));
}

export async function recordEdits(ledger, phone) {
  for (const tableName of EDITED_TABLE_NAMES) {
    ledger[tableName].push(...(await phone.listRows(`${tableName} WHERE syncState = 'local'`)));
  }
  ledger.photos.push(
    ...(await phone.listRows("photos WHERE syncState = 'local' OR uploadState != 'uploaded'")),
  );
  ledger.signedContents.push(...(await phone.listRows('signedContents')));
}
