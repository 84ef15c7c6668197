import { describe, expect, test } from 'vitest';

import { createPushTeam } from '../../test/pushes.js';
import {
  buildAnswerRecord,
  buildCompletionRecord,
  buildFindingRecord,
  buildPhotoRecord,
  buildTombstone,
  UPDATED_AT,
} from '../../test/records.js';
import { buildUploadedPhoto, canDownloadPhoto, checkUpload } from './uploads.js';

const { inspector, colleague, supervisor, draft } = createPushTeam();
const finding = buildFindingRecord(draft);
const photo = buildPhotoRecord(buildAnswerRecord(draft));

describe('checkUpload', () => {
  test.each([
    ['its inspector to a completed inspection', inspector, buildCompletionRecord(draft)],
    ['its inspector to a deleted draft', inspector, buildTombstone(draft)],
    ['a colleague to a closed finding', colleague, { ...finding, status: 'closed' }],
  ])('allows an upload by %s', (description, user, owner) => {
    expect(checkUpload(user, owner)).toBeNull();
  });

  test("forbids a supervisor's upload to another's inspection", () => {
    expect(checkUpload(supervisor, draft)).toMatchObject({
      statusCode: 403,
      errorCode: 'not_inspector',
    });
  });

  test('reports an owner that has not arrived', () => {
    expect(checkUpload(inspector, null)).toMatchObject({
      statusCode: 409,
      errorCode: 'owner_missing',
    });
  });
});

describe('buildUploadedPhoto', () => {
  const options = {
    upload: photo,
    file: photo,
    owner: draft,
    signedIds: new Set(),
    receivedAt: UPDATED_AT,
  };
  const tombstone = buildTombstone({ ...photo, sha256: null, remotePath: null });

  test('takes inspectionId from the owner', () => {
    expect(buildUploadedPhoto({ ...options, upload: { ...photo, inspectionId: null } })).toEqual(
      photo,
    );
  });

  test('adds only the file to a tombstone', () => {
    expect(buildUploadedPhoto({ ...options, tombstone })).toEqual(buildTombstone(photo));
  });

  test("sets isSigned in a finding's photo that a completion names", () => {
    const upload = buildPhotoRecord(finding);
    const signedIds = new Set([upload.id]);

    expect(buildUploadedPhoto({ ...options, upload, owner: finding, signedIds }).isSigned).toBe(
      true,
    );
  });

  test('restores a tombstone that a completion names', () => {
    expect(
      buildUploadedPhoto({ ...options, tombstone, signedIds: new Set([photo.id]) }).deletedAt,
    ).toBeNull();
  });
});

test.each([
  ["its inspector, for an answer's photo", true, [inspector, photo, draft]],
  ["a supervisor, for an answer's photo", true, [supervisor, photo, draft]],
  ["a colleague, for an answer's photo", false, [colleague, photo, draft]],
  ["a colleague, for a finding's photo", true, [colleague, buildPhotoRecord(finding), finding]],
  ['its inspector, for a deleted photo', false, [inspector, buildTombstone(photo), draft]],
  ["its inspector, for a deleted draft's photo", false, [inspector, photo, buildTombstone(draft)]],
])('canDownloadPhoto by %s is %s', (description, expected, parameters) => {
  expect(canDownloadPhoto(...parameters)).toBe(expected);
});
