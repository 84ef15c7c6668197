import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROWS } from '@rondalog/domain/import/limits.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildItems, buildUser } from '../../test/builders.js';
import { createTestContext } from '../../test/scenarios.js';
import { getTemplateDraft } from '../database/templateDrafts.js';
import {
  createImportedDraft,
  loadPastedText,
  loadSheet,
  savePastedText,
} from './templateImport.js';

let context;

beforeEach(async () => {
  context = await createTestContext({ user: buildUser({ role: 'supervisor' }) });
});

// `context` has no API client, so these also show that nothing is uploaded.
test.each([
  ['import_empty', { file: { byteCount: 0 } }],
  ['payload_too_large', { file: { byteCount: MAX_IMPORT_FILE_BYTES + 1 } }],
  ['import_too_many_lines', { pastedText: 'Exits are clear\n'.repeat(MAX_IMPORT_ROWS + 1) }],
])('loadSheet refuses with %s on the phone', async (code, source) => {
  await expect(loadSheet(context, { source })).rejects.toMatchObject({ code });
});

describe('createImportedDraft', () => {
  const pastedSource = { pastedText: 'Exits are clear' };
  const fileSource = { file: { name: 'Boilers.xlsx' } };

  async function importDraft(source, fields) {
    const checklist = { name: null, type: null, items: buildItems([1]), ...fields };
    const templateId = await createImportedDraft(context, { source, checklist });
    return getTemplateDraft(context.database, templateId);
  }

  test('takes the name and type of the checklist', async () => {
    const fields = { name: 'Night round', type: 'walkthrough' };

    expect(await importDraft(fileSource, fields)).toMatchObject(fields);
  });

  test.each([
    ['Fire_doors.XLSX', 'Fire doors'],
    ['Almace\u0301n v1.2.csv', 'Almacén v1.2'],
    ['Round 2027.01', 'Round 2027.01'],
  ])('names an untitled checklist after the file %s', async (name, expectedName) => {
    expect(await importDraft({ file: { name } })).toMatchObject({ name: expectedName });
  });

  test.each([
    ['clears the pasted text that it imports', pastedSource, ''],
    ['keeps the pasted text if it imports a file', fileSource, pastedSource.pastedText],
  ])('%s', async (_, source, expectedText) => {
    await savePastedText(context, { fields: pastedSource });

    await importDraft(source);

    expect(await loadPastedText(context.database)).toBe(expectedText);
  });

  test('keeps the pasted text if it is refused', async () => {
    context = await createTestContext({ user: buildUser({ role: 'inspector' }) });
    await savePastedText(context, { fields: pastedSource });

    await expect(importDraft(pastedSource)).rejects.toMatchObject({ code: 'supervisor_required' });

    expect(await loadPastedText(context.database)).toBe(pastedSource.pastedText);
  });
});
