import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { getInspection } from '../../../mobile/database/inspections.js';
import { getSignedContentText } from '../../../mobile/database/signedContents.js';
import { PHONE_READERS } from '../support/phoneContents.js';
import { resumeSession } from '../support/server.js';
import { SERVER_READERS } from '../support/serverContents.js';

// INSERT statements, so that the tests need no psql. As in a backup, the job queue is omitted.
const DUMP_OPTIONS = [
  '--column-inserts',
  '--encoding=UTF8',
  '--no-owner',
  '--no-privileges',
  '--exclude-schema=pgboss',
];
// psql's own commands, and a setting that PostgreSQL lacks before version 17.
const UNPORTABLE_LINE_PATTERN = /^(\\restrict|\\unrestrict|SET transaction_timeout) .*\n/gm;
const MAX_DUMP_BYTES = 10_000_000;

function writeText(filePath, text) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, text);
}

export function writeJson(filePath, value) {
  writeText(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

async function writeExpectations(directory, readers, source) {
  const expected = {};
  for (const [partName, readPart] of Object.entries(readers)) {
    expected[partName] = await readPart(source);
  }
  writeJson(path.join(directory, 'expected.json'), expected);
}

/** Closes the database of `phone`. */
export async function writePhone(releaseDirectory, phoneName, phone) {
  const directory = path.join(releaseDirectory, 'phones', phoneName);
  await writeExpectations(directory, PHONE_READERS, phone);
  writeJson(path.join(directory, 'tokens.json'), await phone.tokenStorage.readTokens());
  phone.closeDatabases();
  fs.cpSync(phone.databaseDirectory, path.join(directory, 'databases'), { recursive: true });
  fs.cpSync(phone.disk.documentDirectory, path.join(directory, 'documents'), { recursive: true });
}

export async function writeServer(releaseDirectory, server, supervisorPhone) {
  const directory = path.join(releaseDirectory, 'server');
  const client = await resumeSession(server, await supervisorPhone.tokenStorage.readTokens());
  await writeExpectations(directory, SERVER_READERS, client);
  const { stdout: dump } = await promisify(execFile)(
    'pg_dump',
    [...DUMP_OPTIONS, server.database.url],
    { maxBuffer: MAX_DUMP_BYTES },
  );
  writeText(path.join(directory, 'database.sql'), dump.replace(UNPORTABLE_LINE_PATTERN, ''));
  fs.cpSync(server.config.MEDIA_DIRECTORY, path.join(directory, 'media'), { recursive: true });
}

/** Writes a file for each key of `inspectionIdsByName`, and returns the content hashes by that key. */
export async function writeSignedContents(releaseDirectory, { database }, inspectionIdsByName) {
  const contentHashes = {};
  for (const [name, inspectionId] of Object.entries(inspectionIdsByName)) {
    const filePath = path.join(releaseDirectory, 'signedContents', `${name}.json`);
    writeText(filePath, await getSignedContentText(database, inspectionId));
    contentHashes[name] = (await getInspection(database, inspectionId)).contentHash;
  }
  return contentHashes;
}
