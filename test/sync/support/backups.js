// A backup is every row of every table, and the names of the media files, which never change.
import fs from 'node:fs';
import path from 'node:path';

function listMediaFiles(mediaDirectory) {
  return fs.readdirSync(mediaDirectory, { recursive: true }).filter((name) => path.extname(name));
}

export async function createBackup({ manager, mediaDirectory }) {
  const tables = await manager.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const columns = tables.map(
    ({ tablename: name }) => `(SELECT json_agg("${name}")::text FROM "${name}") AS "${name}"`,
  );
  const [jsonByTableName] = await manager.query(`SELECT ${columns.join(', ')}`);
  return { jsonByTableName, mediaFiles: listMediaFiles(mediaDirectory) };
}

/** Foreign keys are checked at the end of a statement, so the order of the tables does not matter. */
function joinStatements(statements) {
  return `WITH ${statements.map((sql, index) => `part${index} AS (${sql})`).join(', ')} SELECT`;
}

export async function restoreBackup({ manager, mediaDirectory }, { jsonByTableName, mediaFiles }) {
  const tableNames = Object.keys(jsonByTableName);
  const deletions = tableNames.map((name) => `DELETE FROM "${name}"`);
  const insertions = tableNames.map(
    (name, index) =>
      `INSERT INTO "${name}" SELECT * FROM json_populate_recordset(NULL::"${name}", $${index + 1})`,
  );
  await manager.transaction(async (transaction) => {
    await transaction.query(joinStatements(deletions));
    await transaction.query(joinStatements(insertions), Object.values(jsonByTableName));
  });
  for (const name of listMediaFiles(mediaDirectory)) {
    if (!mediaFiles.includes(name)) {
      fs.rmSync(path.join(mediaDirectory, name));
    }
  }
}
