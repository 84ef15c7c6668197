export const FILES_SCHEMA = `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    ownerType TEXT NOT NULL CHECK (ownerType IN ('answer', 'finding', 'closure')),
    ownerId TEXT NOT NULL,
    inspectionId TEXT,
    originalPhotoId TEXT,
    localUri TEXT,
    remotePath TEXT,
    takenAt TEXT,
    captureSource TEXT,
    sha256 TEXT,
    width INTEGER,
    height INTEGER,
    isSigned INTEGER NOT NULL DEFAULT 0,
    uploadState TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX photosByOwner ON photos (ownerId) WHERE deletedAt IS NULL;
  CREATE INDEX photosByInspection ON photos (inspectionId) WHERE deletedAt IS NULL;
  CREATE INDEX unsentPhotos ON photos (syncState) WHERE syncState != 'synced';

  CREATE TABLE uploads (
    id TEXT PRIMARY KEY,
    uploadType TEXT NOT NULL CHECK (uploadType IN ('photo', 'signature', 'report')),
    inspectionId TEXT,
    findingId TEXT,
    uploadState TEXT NOT NULL CHECK (uploadState IN ('pending', 'failed')),
    failureCount INTEGER NOT NULL,
    retryAtMs INTEGER NOT NULL,
    errorCode TEXT
  ) STRICT;
  CREATE INDEX uploadsByInspection ON uploads (inspectionId);

  CREATE TABLE prefetchCandidates (findingId TEXT PRIMARY KEY) STRICT;

  CREATE TABLE unusedFiles (path TEXT PRIMARY KEY) STRICT;
`;
