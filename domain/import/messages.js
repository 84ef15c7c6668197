// The bodies of POST /templates/import and POST /templates/export.
import { z } from 'zod';

import { DEFAULT_LANGUAGE, LANGUAGES } from '../i18n.js';
import { RECORD_SCHEMAS } from '../sync/records.js';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const columnChoiceField = z
  .string()
  .regex(/^(\d{1,3}|none)$/, 'must be a column index from 0, or "none"')
  .transform((choice) => (choice === 'none' ? null : Number(choice)))
  .optional();

export const importFieldsSchema = z.object({
  sheetName: z.string().optional(),
  sectionColumn: columnChoiceField,
  textColumn: columnChoiceField,
  guidanceColumn: columnChoiceField,
  requiredColumn: columnChoiceField,
  photoRequiredColumn: columnChoiceField,
});

export const importResponseSchema = z.looseObject({
  sheetNames: z.array(z.string()),
  sheetName: z.string().nullable(),
  rows: z.array(
    z.object({
      rowNumber: z.int(),
      cells: z.array(z.string()),
      boldColumns: z.array(z.int()).optional(),
      columnSpans: z.record(z.string(), z.int()).optional(),
    }),
  ),
});

export const exportRequestSchema = z.object({
  template: RECORD_SCHEMAS.templates.pick({ name: true, type: true, items: true }),
  language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
});
