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

export const EDITABLE_COLUMNS = { ...TEAM_KEY_COLUMNS, updatedAt: TIMESTAMP_COLUMN };

export const DELETABLE_COLUMNS = {
  ...EDITABLE_COLUMNS,
  deletedAt: { ...TIMESTAMP_COLUMN, nullable: true },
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
