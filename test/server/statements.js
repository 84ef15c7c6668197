const SELECT_READ_ROW_COUNT = `
  SELECT sum(seq_tup_read + coalesce(idx_tup_fetch, 0))::integer AS "rowCount"
  FROM pg_stat_xact_user_tables`;

/** Returns the SQL statements that the data source of `manager` runs during `action()`. */
export async function listStatements({ dataSource }, action) {
  const statements = [];
  dataSource.subscribers.push({
    beforeQuery({ query }) {
      statements.push(query);
    },
  });
  try {
    await action();
  } finally {
    dataSource.subscribers.pop();
  }
  return statements;
}

export async function countStatements(manager, action) {
  return (await listStatements(manager, action)).length;
}

/** Returns the number of table rows that PostgreSQL reads during `action(transaction)`. */
export function countReadRows(manager, action) {
  return manager.transaction(async (transaction) => {
    const [before] = await transaction.query(SELECT_READ_ROW_COUNT);
    await action(transaction);
    const [after] = await transaction.query(SELECT_READ_ROW_COUNT);
    return after.rowCount - before.rowCount;
  });
}
