import { createHash } from 'node:crypto';

import { MAX_UPLOAD_BYTES } from '@rondalog/domain/limits.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildPhoto } from '../builders.js';
import { createJpeg, createPng } from '../images.js';
import {
  buildCompletionRecord,
  buildPhotoRecord,
  buildPhotoUpload,
  buildTombstone,
} from '../records.js';
import { pullAll, readBody } from '../../dev/apiClient.js';
import {
  buildErrorResponse,
  downloadBytes,
  INVALID_REQUEST,
  NOT_FOUND,
  pullRecord,
  pushDraft,
  uploadPhoto,
} from './support.js';

export function describePhotos(api) {
  describe('photos', () => {
    let stored;
    let jpeg;

    beforeEach(async () => {
      stored = await pushDraft(api.inspector);
      jpeg = await createJpeg({ width: 64, height: 48 });
    });

    function deletePhoto({ id }) {
      return api.inspector.push({
        photos: [buildTombstone(buildPhotoRecord(stored.answer, { id }))],
      });
    }

    describe('POST /photos', () => {
      test('creates the record that other phones pull', async () => {
        const { fields, bytes, remotePath } = await uploadPhoto(api.inspector, stored.answer);

        expect(await pullRecord(api.supervisor, 'photos', fields.id)).toEqual({
          ...fields,
          remotePath,
          originalPhotoId: null,
          isSigned: false,
          sha256: createHash('sha256').update(bytes).digest('hex'),
          width: 64,
          height: 48,
          updatedAt: expect.any(String),
          deletedAt: null,
        });
      });

      test('needs only ownerType, ownerId and the file', async () => {
        const fields = { ownerType: 'answer', ownerId: stored.answer.id };

        const { remotePath } = await readBody(api.inspector.upload('/photos', fields, jpeg));

        expect(await downloadBytes(api.inspector, remotePath)).toEqual(jpeg);
      });

      test('stores one photo for an upload and a retry that overlaps it', async () => {
        const fields = buildPhotoUpload(stored.answer);
        const sendUpload = () => readBody(api.inspector.upload('/photos', fields, jpeg));

        await Promise.all([sendUpload(), sendUpload()]);

        const { photos } = (await pullAll(api.inspector)).records;
        expect(photos.filter(({ ownerId }) => ownerId === fields.ownerId)).toHaveLength(1);
      });

      test('never overwrites a file', async () => {
        const { fields, bytes, remotePath } = await uploadPhoto(api.inspector, stored.answer);

        const reply = await readBody(api.inspector.upload('/photos', fields, jpeg));

        expect(reply.remotePath).toBe(remotePath);
        expect(await downloadBytes(api.inspector, remotePath)).toEqual(bytes);
      });

      test('adds only the file to a photo that was deleted before its upload', async () => {
        const fields = buildPhotoUpload(stored.answer);
        await deletePhoto(fields);

        const { remotePath } = await readBody(api.inspector.upload('/photos', fields, jpeg));

        expect(await pullRecord(api.inspector, 'photos', fields.id)).toMatchObject({
          remotePath,
          deletedAt: expect.any(String),
        });
      });

      test('restores a deleted photo that an earlier completion names', async () => {
        const fields = buildPhotoUpload(stored.answer);
        await deletePhoto(fields);
        await api.inspector.push({
          inspections: [buildCompletionRecord(stored.draft, { photos: [buildPhoto(fields)] })],
        });

        const { remotePath } = await readBody(api.inspector.upload('/photos', fields, jpeg));

        expect(await downloadBytes(api.supervisor, remotePath)).toEqual(jpeg);
      });

      test.each([
        ['colleague', 'finding', 200, undefined],
        ['colleague', 'answer', 403, 'not_inspector'],
        ['supervisor', 'answer', 403, 'not_inspector'],
        ['outsider', 'answer', 409, 'owner_missing'],
        ['outsider', 'finding', 409, 'owner_missing'],
      ])(
        "answers the %s's upload to an inspector's %s with %i",
        async (sender, ownerName, statusCode, errorCode) => {
          const { status, data } = await api[sender].upload(
            '/photos',
            buildPhotoUpload(stored[ownerName]),
            jpeg,
          );

          expect([status, data.errorCode]).toEqual([statusCode, errorCode]);
        },
      );

      test('checks the stored owner of a known id', async () => {
        const { id } = (await uploadPhoto(api.inspector, stored.answer)).fields;

        const response = await api.colleague.upload(
          '/photos',
          buildPhotoUpload(stored.finding, { id }),
          jpeg,
        );

        expect(response).toMatchObject(buildErrorResponse(403, 'not_inspector'));
      });

      test.each([{ id: '../other' }, { ownerType: 'site' }, { takenAt: 'today' }])(
        'refuses the field %j',
        async (field) => {
          const response = await api.inspector.upload(
            '/photos',
            buildPhotoUpload(stored.answer, field),
            jpeg,
          );

          expect(response).toMatchObject(INVALID_REQUEST);
        },
      );

      test('refuses a body that is not multipart', async () => {
        expect(await api.inspector.post('/photos', buildPhotoUpload(stored.answer))).toMatchObject(
          INVALID_REQUEST,
        );
      });

      test.each([
        ['an empty file', () => Buffer.alloc(0), 400, 'invalid_file'],
        ['a PNG', createPng, 400, 'invalid_file'],
        ['a truncated JPEG', () => jpeg.subarray(0, -300), 400, 'invalid_file'],
        [
          'more than 10 MB',
          () => Buffer.concat([jpeg], MAX_UPLOAD_BYTES.photo + 1),
          413,
          'payload_too_large',
        ],
      ])(
        'refuses %s and creates no record',
        async (description, createBytes, statusCode, errorCode) => {
          const fields = buildPhotoUpload(stored.answer);

          const response = await api.inspector.upload('/photos', fields, await createBytes());

          expect(response).toMatchObject(buildErrorResponse(statusCode, errorCode));
          expect(await pullRecord(api.inspector, 'photos', fields.id)).toBeUndefined();
        },
      );
    });

    describe('GET <remotePath>', () => {
      test.each([
        ['supervisor', 'answer', 200],
        ['colleague', 'finding', 200],
        ['colleague', 'answer', 404],
        ['outsider', 'answer', 404],
        ['outsider', 'finding', 404],
      ])(
        "answers the %s's request for the photo of an inspector's %s with %i",
        async (reader, ownerName, statusCode) => {
          const { remotePath } = await uploadPhoto(api.inspector, stored[ownerName]);

          expect((await api[reader].download(remotePath)).status).toBe(statusCode);
        },
      );

      test('names the type and forbids caching', async () => {
        const { remotePath } = await uploadPhoto(api.inspector, stored.answer);

        expect((await api.inspector.download(remotePath)).headers).toMatchObject({
          'content-type': 'image/jpeg',
          'cache-control': 'no-store',
        });
      });

      test('does not serve a deleted photo', async () => {
        const { fields, remotePath } = await uploadPhoto(api.inspector, stored.answer);
        await deletePhoto(fields);

        expect(await api.inspector.get(remotePath)).toMatchObject(NOT_FOUND);
      });

      test("does not serve a deleted draft's photo", async () => {
        const { remotePath } = await uploadPhoto(api.inspector, stored.answer);
        await api.inspector.push({ inspections: [buildTombstone(stored.draft)] });

        expect(await api.inspector.get(remotePath)).toMatchObject(NOT_FOUND);
      });

      test.each(['..%2F..%2Fpackage.json', 'constructor'])(
        'does not find the id %s',
        async (id) => {
          expect(await api.inspector.get(`/photos/${id}`)).toMatchObject(NOT_FOUND);
        },
      );
    });
  });
}
