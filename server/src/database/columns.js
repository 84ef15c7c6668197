/** Millisecond precision, so that a value is the same in PostgreSQL, a Date and an ISO string. */
export const TIMESTAMP_COLUMN = { type: 'timestamptz', precision: 3 };

/** Text, because timestamptz discards the UTC offset that the phone had. */
export const LOCAL_TIMESTAMP_COLUMN = { type: 'text' };

/**
 * The primary key of a team's rows. Phones choose ids, so with `id` alone one team could overwrite
 * another's rows.
 */
export const TEAM_KEY_COLUMNS = {
  teamId: { type: 'uuid', primary: true },
  id: { type: 'uuid', primary: true },
};

/** The columns of each table that a team's phones pull. */
export const SYNCED_COLUMNS = {
  ...TEAM_KEY_COLUMNS,
  cursorTimestamp: TIMESTAMP_COLUMN,
  // The size of the record's JSON, so that a pull can end its page without reading the records.
  recordByteCount: { type: 'integer' },
};

export const EDITABLE_COLUMNS = { ...SYNCED_COLUMNS, updatedAt: TIMESTAMP_COLUMN };

export const DELETABLE_COLUMNS = {
  ...EDITABLE_COLUMNS,
  deletedAt: { ...TIMESTAMP_COLUMN, nullable: true },
};

/**
 * The predicate is always true. It limits the index to queries on the cursor: with statistics that
 * predate a team, the planner would also choose it to find a row by id, and read all the team's rows.
 */
export const CURSOR_INDEX = {
  columns: ['teamId', 'cursorTimestamp'],
  unique: true,
  where: '"cursorTimestamp" IS NOT NULL',
};

/** For a table with no other parent; a parent's key includes the team. */
export const TEAM_FOREIGN_KEY = {
  target: 'Team',
  columnNames: ['teamId'],
  referencedColumnNames: ['id'],
};

/** Returns a foreign key from `columnName` to a row of the entity `target` in the same team. */
export function createForeignKey(columnName, target) {
  return { target, columnNames: ['teamId', columnName], referencedColumnNames: ['teamId', 'id'] };
}
