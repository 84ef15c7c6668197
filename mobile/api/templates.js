import { importResponseSchema } from '@rondalog/domain/import/messages.js';

import { bytesSchema } from './sendRequest.js';

// An XLSX file is a ZIP archive, which starts with "PK". A Wi-Fi login page does not.
const workbookSchema = bytesSchema.refine(
  (bytes) => String.fromCharCode(bytes[0], bytes[1]) === 'PK',
);

/** `file` is a result of pickDocument. With a `sheetName` of null, the server chooses the sheet. */
export function postChecklistFile({ api }, { file: { uri, name }, sheetName }) {
  return api.send({
    method: 'POST',
    url: '/templates/import',
    upload: {
      fields: sheetName === null ? {} : { sheetName },
      // The server detects the format from the content.
      file: { uri, name, type: 'application/octet-stream' },
    },
    responseSchema: importResponseSchema,
  });
}

/** Returns the bytes of an XLSX file whose headings are in `language`. */
export function fetchTemplateWorkbook({ api }, { name, type, items }, language) {
  return api.send({
    method: 'POST',
    url: '/templates/export',
    data: { template: { name, type, items }, language },
    responseType: 'arraybuffer',
    responseSchema: workbookSchema,
  });
}
