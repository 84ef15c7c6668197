/** True for a row of `inspections` that has no void. */
export const IS_NOT_VOIDED = `NOT EXISTS (
  SELECT FROM voids WHERE voids."teamId" = inspections."teamId" AND voids.id = inspections.id)`;
