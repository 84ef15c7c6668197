import { MAX_IMPORT_FILE_BYTES } from '@rondalog/domain/import/limits.js';
import { XLSX_MIME_TYPE } from '@rondalog/domain/import/messages.js';
import { describe, expect, test } from 'vitest';

import { pullAll, readBody } from '../../dev/apiClient.js';
import { buildTemplate } from '../builders.js';
import { createWorkbook } from '../workbooks.js';
import { buildErrorResponse, INVALID_REQUEST, PDF_BYTES, SUPERVISOR_REQUIRED } from './support.js';

const CSV = 'Section,Question,Owner\nRoof,Hatch is locked,Facilities\n';

export function describeTemplates(api) {
  describe('POST /templates/import', () => {
    const importChecklist = (content, fields = {}) =>
      api.supervisor.upload('/templates/import', fields, content);

    test('returns the items, the skipped rows and the rows of a CSV', async () => {
      expect(await readBody(importChecklist(CSV))).toMatchObject({
        sheetNames: [],
        sheetName: null,
        rows: [
          { rowNumber: 1 },
          { rowNumber: 2, cells: ['Roof', 'Hatch is locked', 'Facilities'] },
        ],
        items: [
          {
            section: 'Roof',
            text: 'Hatch is locked',
            guidance: null,
            required: true,
            photoRequired: false,
          },
        ],
        skippedRows: [{ rowNumber: 1, reason: 'header' }],
      });
    });

    test('reads the sheet that sheetName names', async () => {
      const workbook = await createWorkbook({
        Daily: [['Gate is shut'], ['Yard is swept']],
        Año: [['Pararrayos revisado']],
      });

      expect(await readBody(importChecklist(workbook, { sheetName: 'Año' }))).toMatchObject({
        sheetNames: ['Daily', 'Año'],
        sheetName: 'Año',
        items: [{ text: 'Pararrayos revisado' }],
      });
    });

    test('applies column choices', async () => {
      const { items } = await readBody(
        importChecklist(CSV, { sectionColumn: 'none', guidanceColumn: '2' }),
      );

      expect(items).toMatchObject([{ section: 'General', guidance: 'Facilities' }]);
    });

    test('stores nothing', async () => {
      const { nextCursor } = await pullAll(api.supervisor);

      await readBody(importChecklist(CSV));

      expect((await pullAll(api.supervisor, nextCursor)).records.templates).toEqual([]);
    });

    test.each([
      ['a PDF', PDF_BYTES, 422, 'import_pdf'],
      ['a truncated workbook', 'PK\x03\x04', 422, 'import_damaged'],
      ['an empty file', '', 422, 'import_empty'],
      [
        'a file over the size limit',
        new Uint8Array(MAX_IMPORT_FILE_BYTES + 1),
        413,
        'payload_too_large',
      ],
    ])('refuses %s', async (description, content, statusCode, errorCode) => {
      expect(await importChecklist(content)).toMatchObject(
        buildErrorResponse(statusCode, errorCode),
      );
    });

    test('refuses a column choice that is not an index', async () => {
      expect(await importChecklist(CSV, { textColumn: 'B' })).toMatchObject(INVALID_REQUEST);
    });

    test('refuses a request without a file', async () => {
      expect(await api.supervisor.post('/templates/import', {})).toMatchObject(INVALID_REQUEST);
    });

    test('refuses an inspector', async () => {
      expect(await api.inspector.upload('/templates/import', {}, CSV)).toMatchObject(
        SUPERVISOR_REQUIRED,
      );
    });
  });

  describe('POST /templates/export', () => {
    test.each(['en', 'es'])(
      'returns a workbook in %s that imports as the same template',
      async (language) => {
        const template = buildTemplate({ type: 'walkthrough' });

        const { headers, data } = await api.supervisor.post(
          '/templates/export',
          { template, language },
          { responseType: 'arraybuffer' },
        );

        expect(headers['content-type']).toBe(XLSX_MIME_TYPE);
        expect(await readBody(api.supervisor.upload('/templates/import', {}, data))).toMatchObject({
          name: template.name,
          type: 'walkthrough',
          items: template.items.map(({ id, order, ...fields }) => fields),
        });
      },
    );

    test('refuses a template without items', async () => {
      const body = { template: buildTemplate({ items: [] }) };

      expect(await api.supervisor.post('/templates/export', body)).toMatchObject(INVALID_REQUEST);
    });

    test('refuses an inspector', async () => {
      const body = { template: buildTemplate() };

      expect(await api.inspector.post('/templates/export', body)).toMatchObject(
        SUPERVISOR_REQUIRED,
      );
    });
  });
}
