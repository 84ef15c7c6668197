import { expect, test } from 'vitest';

import { buildPhoto } from '../test/builders.js';
import { listPhotoVersions, listShownPhotos } from './markedPhotos.js';

const original = buildPhoto({ ownerType: 'finding', ownerId: 'finding-1' });
const otherPhoto = buildPhoto({ ownerType: 'finding', ownerId: 'finding-1' });

function buildCopy(overrides) {
  const { ownerType, ownerId, id: originalPhotoId } = original;
  const updatedAt = '2027-01-07T08:00:00.000Z';
  return buildPhoto({ ownerType, ownerId, originalPhotoId, updatedAt, ...overrides });
}

function listShownIds(records) {
  return listShownPhotos(records).map((photo) => photo.id);
}

test('shows a marked copy at the index of its original', () => {
  const copy = buildCopy();

  expect(listShownPhotos([original, otherPhoto, copy])).toEqual([
    { ...copy, original },
    otherPhoto,
  ]);
});

test("gives a copy the original's takenAt and captureSource, whatever was uploaded with it", () => {
  const copy = buildCopy({ takenAt: null, captureSource: 'gallery' });

  expect(listShownPhotos([original, copy])).toMatchObject([
    { takenAt: original.takenAt, captureSource: 'camera' },
  ]);
});

test.each([
  ['has the later updatedAt', { id: 'a', updatedAt: '2027-01-07T09:00:00.000Z' }],
  ['has the greater id in a tie', { id: 'c' }],
  ['is unsaved', { id: 'a', updatedAt: undefined }],
])('of two copies in either order, shows the one that %s', (description, fields) => {
  const copies = [buildCopy({ id: 'b' }), buildCopy(fields)];

  expect(listShownIds([original, copies[0], copies[1]])).toEqual([fields.id]);
  expect(listShownIds([original, copies[1], copies[0]])).toEqual([fields.id]);
});

test('shows a copy whose original has not arrived', () => {
  const copy = buildCopy();

  expect(listShownPhotos([copy])).toEqual([
    { ...copy, original: { id: original.id, sha256: null } },
  ]);
});

test.each([{ ownerId: 'finding-2' }, { ownerType: 'closure' }])(
  'does not hide an original behind a copy with %o',
  (ownerFields) => {
    const copy = buildCopy(ownerFields);

    expect(listShownIds([original, copy])).toEqual([original.id, copy.id]);
  },
);

test('lists the same versions for the id of an original and of its copy', () => {
  const copy = buildCopy();
  const records = [original, otherPhoto, copy];

  expect(listPhotoVersions(records, original.id)).toEqual([original, copy]);
  expect(listPhotoVersions(records, copy.id)).toEqual([original, copy]);
});
