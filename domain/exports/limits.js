export const MAX_EXPORT_PERIOD_DAYS = 366;

/** By export type. A sheet holds 1,048,576 rows, and an audit trail has several for each answer. */
export const EXPORT_LIMITS = {
  workbook: { inspections: 100_000, answers: 1_000_000, findings: 100_000, rounds: 1_000_000 },
  auditPack: { inspections: 5000, answers: 200_000, findings: 10_000, files: 50_000 },
};

/** For one user on one server instance. */
export const MAX_CONCURRENT_EXPORTS = 3;
