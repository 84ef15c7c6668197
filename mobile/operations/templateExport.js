import { getTemplateFileName } from '@rondalog/domain/fileNames.js';
import { XLSX_MIME_TYPE } from '@rondalog/domain/import/messages.js';

import { fetchTemplateWorkbook } from '../api/templates.js';
import { getTemplate } from '../database/templates.js';
import { createExportPath, deleteExports } from './exportFiles.js';

/** Opens the share sheet with the saved version of `templateId` as an XLSX file. */
export async function exportTemplate(context, { templateId, language }) {
  const { database, fileStorage, sharing } = context;
  const template = await getTemplate(database, templateId);
  const bytes = await fetchTemplateWorkbook(context, template, language);
  const path = createExportPath(context, 'templates', getTemplateFileName(template));
  await deleteExports(context, 'templates');
  await fileStorage.writeBytes(path, bytes);
  await sharing.shareFile(fileStorage.getUri(path), {
    mimeType: XLSX_MIME_TYPE,
    title: template.name,
  });
}
