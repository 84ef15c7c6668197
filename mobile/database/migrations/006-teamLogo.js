export const TEAM_LOGO = `
  ALTER TABLE teams ADD COLUMN logoId TEXT;
  ALTER TABLE teams ADD COLUMN logoSha256 TEXT;

  -- 1 if the PDF at reportPath was built without the logo that its signed content names.
  ALTER TABLE inspections ADD COLUMN isReportLogoMissing INTEGER NOT NULL DEFAULT 0;
`;
