import { z } from 'zod';

import { readExportSheets } from '../../exports.js';

/** Returns the result of readExportSheets for the English workbook that a phone downloads. */
export async function downloadSheets({ api }, { fromDate, toDate, siteId }) {
  const query = new URLSearchParams({
    fromDate,
    toDate,
    language: 'en',
    ...(siteId && { siteId }),
  });
  const request = {
    method: 'GET',
    url: `/exports/workbook?${query}`,
    responseType: 'arraybuffer',
    responseSchema: z.instanceof(Uint8Array),
  };
  return readExportSheets(await api.send(request));
}
