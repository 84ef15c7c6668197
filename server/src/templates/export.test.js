import { toExportSheet } from '@rondalog/domain/import/exportSheet.js';
import { importFile } from '@rondalog/domain/import/importFile.js';
import { LANGUAGES } from '@rondalog/domain/i18n.js';
import { INSPECTION_TYPES } from '@rondalog/domain/templates.js';
import { normalizeLine, normalizeText, toSearchText } from '@rondalog/domain/text.js';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { readWorkbook } from './readWorkbook.js';

test('imports any exported template unchanged', async () => {
  const misleadingText = fc.constantFrom(
    ...[
      'Section',
      'Item',
      'Ítem',
      'Guidance',
      'Required',
      'Template',
      'Type',
      'Physical',
      'Yes',
      'No',
    ],
    ...[
      '1',
      '007',
      '1.10',
      '1. First',
      '- Dash',
      '# Heading',
      'Heading:',
      'PPE',
      'Signature',
      'Date: ____',
    ],
    ...[
      '=SUM(A1)',
      '+1',
      '@cell',
      "'quoted",
      '<b>&amp;</c>',
      '_x000A_',
      'TRUE',
      '2027-01-08',
      'a\n\n\tb  c',
    ],
  );
  // write-excel-file omits the replacement character.
  const anyText = fc
    .string({ unit: 'grapheme', maxLength: 20 })
    .filter((value) => !value.includes('\uFFFD'));
  const text = fc.oneof(misleadingText, anyText);
  const line = text.map(normalizeLine).filter(Boolean);
  const item = fc.record({
    text: line,
    guidance: text.map((value) => normalizeText(value) || null),
    required: fc.boolean(),
    photoRequired: fc.boolean(),
  });
  const sections = fc.uniqueArray(fc.tuple(line, fc.array(item, { minLength: 1, maxLength: 3 })), {
    minLength: 1,
    maxLength: 3,
    selector: ([name]) => toSearchText(name),
  });
  const items = sections.map((pairs) =>
    pairs.flatMap(([section, sectionItems]) =>
      sectionItems.map((fields) => ({ ...fields, section })),
    ),
  );
  const templates = fc.record({ name: line, type: fc.constantFrom(...INSPECTION_TYPES), items });

  await fc.assert(
    fc.asyncProperty(templates, fc.constantFrom(...LANGUAGES), async (template, language) => {
      const orderedItems = template.items.map((fields, order) => ({ ...fields, order }));
      const sheet = toExportSheet({ ...template, items: orderedItems }, language);
      const bytes = await writeExcelFile([sheet]).toBuffer();

      expect(await importFile(bytes, {}, readWorkbook)).toMatchObject(template);
    }),
    { seed: 1, numRuns: 100 },
  );
});
