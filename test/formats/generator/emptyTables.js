const SELECT_PHONE_TABLES = `
  SELECT name FROM pragma_table_list
  WHERE schema = 'main' AND type = 'table' AND name NOT LIKE 'sqlite%'`;
const SELECT_SERVER_TABLES = "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'";

async function listEmptyTables(queryAll, selectTablesSql) {
  const emptyTableNames = [];
  for (const { name } of await queryAll(selectTablesSql)) {
    const rows = await queryAll(`SELECT 1 FROM "${name}" LIMIT 1`);
    if (rows.length === 0) {
      emptyTableNames.push(name);
    }
  }
  return emptyTableNames;
}

/** Throws if a table of `server` or `phone` has no row, because no test would cover its migrations. */
export async function assertNoEmptyTable(server, phone) {
  const phoneTables = await listEmptyTables(phone.database.queryAll, SELECT_PHONE_TABLES);
  const serverTables = await listEmptyTables(
    (sql) => server.manager.query(sql),
    SELECT_SERVER_TABLES,
  );
  if (phoneTables.length > 0 || serverTables.length > 0) {
    throw new Error(
      `Empty tables: [${phoneTables}] on the phone, [${serverTables}] on the server. ` +
        'Add the operations that fill them to test/formats/generator.',
    );
  }
}
