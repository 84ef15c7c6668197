import { z } from 'zod';

import { LANGUAGES } from '../i18n.js';
import { XLSX_MIME_TYPE } from '../import/messages.js';
import { countField, dateField, idField } from '../sync/fields.js';
import { countDaysBetween } from '../time.js';
import { MAX_EXPORT_PERIOD_DAYS } from './limits.js';

export const EXPORT_TYPES = {
  workbook: { route: '/exports/workbook', extension: 'xlsx', mimeType: XLSX_MIME_TYPE },
  auditPack: { route: '/exports/audit-pack', extension: 'zip', mimeType: 'application/zip' },
};

function isValidPeriod({ fromDate, toDate }) {
  return toDate >= fromDate && countDaysBetween(fromDate, toDate) < MAX_EXPORT_PERIOD_DAYS;
}

/** The dates are inclusive, in the team's time zone. Without `siteId`, all sites are exported. */
export const exportQuerySchema = z
  .object({
    fromDate: dateField,
    toDate: dateField,
    siteId: idField.optional(),
    language: z.enum(LANGUAGES),
  })
  .refine(isValidPeriod, {
    path: ['toDate'],
    message: `must end a period of 1 to ${MAX_EXPORT_PERIOD_DAYS} days from fromDate`,
  });

export const exportSummarySchema = z.object({
  isEmpty: z.boolean(),
  inspectionCount: countField,
  findingCount: countField,
  estimatedByteCount: z.int().nonnegative(),
});
