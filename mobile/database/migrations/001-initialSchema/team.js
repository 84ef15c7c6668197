export const TEAM_SCHEMA = `
  CREATE TABLE teams (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    language TEXT NOT NULL,
    timeZone TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    logoId TEXT,
    logoSha256 TEXT
  ) STRICT;

  CREATE TABLE users (
    id TEXT PRIMARY KEY,
    teamId TEXT NOT NULL,
    email TEXT NOT NULL,
    displayName TEXT NOT NULL,
    role TEXT NOT NULL,
    active INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE sites (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    archived INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX unsentSites ON sites (syncState) WHERE syncState != 'synced';

  CREATE TABLE zones (
    id TEXT PRIMARY KEY,
    siteId TEXT NOT NULL,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    archived INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX zonesBySite ON zones (siteId, searchText);
  CREATE INDEX unsentZones ON zones (syncState) WHERE syncState != 'synced';

  CREATE TABLE schedules (
    id TEXT PRIMARY KEY,
    siteId TEXT NOT NULL,
    zoneId TEXT NOT NULL,
    templateId TEXT NOT NULL,
    inspectorId TEXT NOT NULL,
    interval TEXT NOT NULL,
    firstDueDate TEXT NOT NULL,
    pauses TEXT NOT NULL,
    lastCompletedAt TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX unsentSchedules ON schedules (syncState) WHERE syncState != 'synced';
`;
