// On Android the receiving app reads a shared file after the share sheet has closed. So an export
// stays on the phone until the next export or the next start.
import { XLSX_MIME_TYPE } from '@rondalog/domain/import/messages.js';
import { getTemplateFileName } from '@rondalog/domain/report/fileName.js';

import { fetchTemplateWorkbook } from '../api/templates.js';
import { getTemplate } from '../database/templates.js';

function getExportDirectory(userId) {
  return `users/${userId}/template-exports`;
}

/** A failure only wastes space, so it is logged. */
export function deleteTemplateExports({ fileStorage, logger, userId }) {
  return fileStorage
    .deleteDirectory(getExportDirectory(userId))
    .catch((error) => logger.warn('Failed to delete exported templates', error));
}

/** Opens the share sheet with the saved version of `templateId` as an XLSX file. */
export async function exportTemplate(context, { templateId, language }) {
  const { database, fileStorage, sharing, userId, createId } = context;
  const template = await getTemplate(database, templateId);
  const bytes = await fetchTemplateWorkbook(context, template, language);
  const path = `${getExportDirectory(userId)}/${createId()}/${getTemplateFileName(template)}`;
  await deleteTemplateExports(context);
  await fileStorage.writeBytes(path, bytes);
  await sharing.shareFile(fileStorage.getUri(path), {
    mimeType: XLSX_MIME_TYPE,
    title: template.name,
  });
}
