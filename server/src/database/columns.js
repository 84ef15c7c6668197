/** Millisecond precision, so that a value is the same in PostgreSQL, a Date and an ISO string. */
export const TIMESTAMP_COLUMN = { type: 'timestamptz', precision: 3 };

/**
 * The columns of each table that a team's phones sync. Phones choose ids, so with `id` alone as the
 * primary key one team could overwrite another's rows.
 */
export const SYNCED_COLUMNS = {
  teamId: { type: 'uuid', primary: true, foreignKey: { target: 'Team' } },
  id: { type: 'uuid', primary: true },
  cursorTimestamp: TIMESTAMP_COLUMN,
};

export const CURSOR_INDEX = { columns: ['teamId', 'cursorTimestamp'], unique: true };
