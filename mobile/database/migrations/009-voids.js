export const VOIDS = `
  -- id is the inspection's. No foreign key: a pull can hold a void before its inspection.
  CREATE TABLE voids (
    id TEXT PRIMARY KEY,
    voidedBy TEXT NOT NULL,
    voidedAt TEXT NOT NULL,
    reason TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX unsentVoids ON voids (syncState) WHERE syncState != 'synced';

  -- The voidedAt of the void that the PDF at reportPath shows.
  ALTER TABLE inspections ADD COLUMN reportVoidedAt TEXT;
`;
