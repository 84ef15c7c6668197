// With syncState in the index, the sync chip counts queued answers without reading their rows.
export const UNSENT_ANSWERS = `
  DROP INDEX unsentAnswers;
  CREATE INDEX unsentAnswers ON answers (inspectionId, syncState) WHERE syncState != 'synced';
`;
