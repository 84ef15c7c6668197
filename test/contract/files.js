import { randomUUID } from 'node:crypto';

import { MAX_UPLOAD_BYTES } from '@rondalog/domain/limits.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { createPng } from '../images.js';
import { buildCompletionRecord } from '../records.js';
import { readBody } from '../../dev/apiClient.js';
import { buildErrorResponse, downloadBytes, PDF_BYTES, pushDraft } from './support.js';

const PNG_BYTES = await createPng();

export function describeFiles(api) {
  describe('POST /files', () => {
    let draft;

    beforeAll(async () => {
      ({ draft } = await pushDraft(api.inspector));
      await readBody(api.inspector.push({ inspections: [buildCompletionRecord(draft)] }));
    });

    function uploadFile({ client = api.inspector, bytes = PDF_BYTES, ...fields } = {}) {
      return client.upload(
        '/files',
        { inspectionId: draft.id, fileType: 'report', ...fields },
        bytes,
      );
    }

    test.each([
      ['signature', 'image/png', PNG_BYTES],
      ['report', 'application/pdf', PDF_BYTES],
    ])('stores a %s, which is served as %s', async (fileType, mimeType, bytes) => {
      const { remotePath } = await readBody(uploadFile({ fileType, bytes }));

      const { headers, data } = await api.inspector.download(remotePath);

      expect([headers['content-type'], Buffer.from(data)]).toEqual([mimeType, bytes]);
    });

    test('keeps the first file of an id', async () => {
      const id = randomUUID();
      await readBody(uploadFile({ id }));

      const { remotePath } = await readBody(
        uploadFile({ id, bytes: Buffer.from('%PDF-1.7\n%%EOF') }),
      );

      expect(await downloadBytes(api.inspector, remotePath)).toEqual(PDF_BYTES);
    });

    test.each([
      ['colleague', 403, 'not_inspector'],
      ['supervisor', 403, 'not_inspector'],
      ['outsider', 409, 'owner_missing'],
    ])("refuses the %s's upload", async (sender, statusCode, errorCode) => {
      expect(await uploadFile({ client: api[sender] })).toMatchObject(
        buildErrorResponse(statusCode, errorCode),
      );
    });

    test.each([
      ['supervisor', 200],
      ['colleague', 404],
      ['outsider', 404],
    ])('returns a remotePath that gives the %s %i', async (reader, statusCode) => {
      const { remotePath } = await readBody(uploadFile());

      expect((await api[reader].download(remotePath)).status).toBe(statusCode);
    });

    test.each([
      ['an inspection that has not arrived', { inspectionId: randomUUID() }, 409, 'owner_missing'],
      ['an unknown fileType', { fileType: 'video' }, 400, 'invalid_request'],
      ['a path as the id', { id: '../other' }, 400, 'invalid_request'],
      ['a PNG as the report', { bytes: PNG_BYTES }, 400, 'invalid_file'],
      ['a truncated report', { bytes: PDF_BYTES.subarray(0, -4) }, 400, 'invalid_file'],
      ['a PDF as the signature', { fileType: 'signature' }, 400, 'invalid_file'],
      [
        'a signature over 1 MB',
        {
          fileType: 'signature',
          bytes: Buffer.concat([PNG_BYTES], MAX_UPLOAD_BYTES.signature + 1),
        },
        413,
        'payload_too_large',
      ],
    ])('refuses %s', async (description, options, statusCode, errorCode) => {
      expect(await uploadFile(options)).toMatchObject(buildErrorResponse(statusCode, errorCode));
    });
  });
}
