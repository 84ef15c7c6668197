export const LOCAL_STATE_SCHEMA = `
  CREATE TABLE settings (
    id TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;

  CREATE TABLE syncProblems (
    entityType TEXT NOT NULL,
    entityId TEXT NOT NULL,
    problemType TEXT NOT NULL CHECK (problemType IN ('refusal', 'conflict')),
    errorCode TEXT NOT NULL,
    serverMessage TEXT,
    serverRecord TEXT NOT NULL,
    title TEXT NOT NULL,
    inspectionId TEXT,
    lostValues TEXT NOT NULL,
    at TEXT NOT NULL,
    PRIMARY KEY (entityType, entityId, problemType)
  ) STRICT;
`;
