/**
 * As Promise.all, for the `statementPromises` of one transaction. Its connection sends them without
 * waiting for results, and PostgreSQL runs them in the order in which they were started. After a
 * failure this waits for the others, so that none of them continues after the rollback.
 */
export async function waitForStatements(statementPromises) {
  await Promise.allSettled(statementPromises);
  return Promise.all(statementPromises);
}
