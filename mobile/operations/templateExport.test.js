import path from 'node:path';

import { XLSX_MIME_TYPE } from '@rondalog/domain/import/messages.js';
import { beforeEach, expect, test } from 'vitest';

import { createTestServices } from '../../test/fakes/services.js';
import { addTemplate, createTestContext, restartSession } from '../../test/scenarios.js';
import { exportTemplate } from './templateExport.js';

let context;
let responseBytes;

async function exportNewTemplate(fields) {
  const template = await addTemplate(context, fields);
  await exportTemplate(context, { templateId: template.id, language: 'en' });
}

function listWorkbookPaths() {
  return context.disk.listDocuments().filter((filePath) => filePath.endsWith('.xlsx'));
}

beforeEach(async () => {
  responseBytes = Buffer.from('PK workbook');
  const httpAdapter = async () => ({ status: 200, headers: {}, data: responseBytes });
  const services = createTestServices({ httpAdapter });
  context = await restartSession(await createTestContext({ services }));
});

test("shares the server's bytes as a workbook", async () => {
  await exportNewTemplate({ name: 'Boilers' });

  const [filePath] = listWorkbookPaths();
  expect(context.disk.readDocument(filePath)).toEqual(responseBytes);
  expect(context.sharing.sharedFiles).toEqual([
    { uri: context.fileStorage.getUri(filePath), mimeType: XLSX_MIME_TYPE, title: 'Boilers' },
  ]);
});

test.each([
  ['Ladder safety', 'Ladder-safety-v3.xlsx'],
  ['../Almacén: [norte]?', 'Almacen-norte-v3.xlsx'],
  ['🔥', 'v3.xlsx'],
])('names the file of "%s" %s', async (name, expectedFileName) => {
  await exportNewTemplate({ name, version: 3 });

  expect(path.basename(listWorkbookPaths()[0])).toBe(expectedFileName);
});

test('keeps only the latest export', async () => {
  await exportNewTemplate({ name: 'Boilers' });

  await exportNewTemplate({ name: 'Ladders' });

  expect(listWorkbookPaths()).toEqual([expect.stringContaining('Ladders')]);
});

test('the next start deletes the export', async () => {
  await exportNewTemplate();

  await restartSession(context);

  expect(listWorkbookPaths()).toEqual([]);
});

test('refuses a Wi-Fi login page in place of the workbook', async () => {
  responseBytes = Buffer.from('<html>Log in</html>');

  await expect(exportNewTemplate()).rejects.toMatchObject({ code: 'unexpected_response' });
});
