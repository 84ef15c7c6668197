export const UNTRACKED_HAZARDS = `
  CREATE INDEX findingsSeenAfterClose ON findings (severityRank DESC, id)
    WHERE julianday(lastSeenOpenAt) > julianday(planClosedAt);
`;
