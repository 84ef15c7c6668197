// A `query` has the fields of exportQuerySchema.
import { EXPORT_TYPES, exportSummarySchema } from '@rondalog/domain/exports/messages.js';

export function fetchExportSummary({ api }, exportType, query) {
  return api.send({
    method: 'GET',
    url: `${EXPORT_TYPES[exportType].route}/summary`,
    params: query,
    responseSchema: exportSummarySchema,
  });
}

/** `options` is `{ filePath, signal, onProgress(byteCount) }`. */
export function downloadExport({ api }, exportType, query, options) {
  return api.send({ url: EXPORT_TYPES[exportType].route, params: query, ...options });
}
