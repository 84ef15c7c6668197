// The bodies of POST /templates/import and POST /templates/export.
import { z } from 'zod';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const importResponseSchema = z.looseObject({
  sheetNames: z.array(z.string()),
  sheetName: z.string().nullable(),
  rows: z.array(z.object({ rowNumber: z.int(), cells: z.array(z.string()) })),
});
