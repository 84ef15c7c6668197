import { beforeEach, expect, test } from 'vitest';

import { ARRIVAL_ORDERS, createPushTeam, listOutcomes } from '../../test/pushes.js';
import {
  buildAnswerRecord,
  buildClosure,
  buildCompletionRecord,
  buildDraftRecord,
  buildFindingRecord,
  buildPhotoRecord,
  buildTombstone,
} from '../../test/records.js';
import { buildSecondCompletionEvent } from './auditEvents.js';

let team;
let finding;
let answerPhoto;
let findingPhoto;

beforeEach(() => {
  team = createPushTeam();
  finding = buildFindingRecord(team.draft);
  answerPhoto = buildPhotoRecord(buildAnswerRecord(team.draft));
  findingPhoto = buildPhotoRecord(finding);
  team.saveRecords({ findings: [finding], photos: [answerPhoto, findingPhoto] });
});

function deletePhoto(photo, user = team.inspector) {
  return listOutcomes(team.push(user, { photos: [buildTombstone(photo)] }));
}

test('deletes a photo whose upload was received after the time of the deletion', () => {
  const tombstone = buildTombstone(answerPhoto, -5);

  team.push(team.inspector, { photos: [tombstone] });

  expect(team.store.photos[answerPhoto.id]).toMatchObject(tombstone);
});

test("lets any member delete a finding's photo", () => {
  expect(deletePhoto(findingPhoto, team.colleague)).toEqual(['applied']);
});

test.each(['colleague', 'supervisor'])("does not let a %s delete an answer's photo", (sender) => {
  expect(deletePhoto(answerPhoto, team[sender])).toEqual(['refused 403 not_inspector']);
});

test('checks the stored owner, not the one that was sent', () => {
  expect(deletePhoto({ ...findingPhoto, id: answerPhoto.id }, team.colleague)).toEqual([
    'refused 403 not_inspector',
  ]);
});

test('defers a tombstone until its owner arrives', () => {
  expect(deletePhoto(buildPhotoRecord(buildFindingRecord(team.draft)))).toEqual(['deferred']);
});

test('stores the tombstone of an unknown photo without a remotePath', () => {
  const photo = buildPhotoRecord(finding);

  deletePhoto(photo);

  expect(team.store.photos[photo.id]).toMatchObject({
    deletedAt: expect.any(String),
    remotePath: null,
  });
});

test('takes a missing inspectionId from the stored answer', () => {
  const answer = buildAnswerRecord(team.draft);
  const photo = buildPhotoRecord(answer, { inspectionId: null });
  team.saveRecords({ answers: [answer] });

  deletePhoto(photo);

  expect(team.store.photos[photo.id].inspectionId).toBe(team.draft.id);
});

test.each(ARRIVAL_ORDERS)(
  'keeps a photo that is signed and deleted, %s',
  (description, orderPushes) => {
    orderPushes([
      { inspections: [buildCompletionRecord(team.draft, { photos: [answerPhoto] })] },
      { photos: [buildTombstone(answerPhoto, 60)] },
    ]).forEach((body) => team.push(team.inspector, body));

    expect(team.store.photos[answerPhoto.id].deletedAt).toBeNull();
  },
);

test("does not let a colleague's completion restore an answer's photo", () => {
  const othersDraft = buildDraftRecord({ zone: team.zone, inspector: team.colleague });
  deletePhoto(answerPhoto);

  team.push(team.colleague, {
    inspections: [buildCompletionRecord(othersDraft, { photos: [answerPhoto] })],
  });

  expect(team.store.photos[answerPhoto.id].deletedAt).not.toBeNull();
});

test('keeps the photo of a closed finding', () => {
  team.push(team.supervisor, buildClosure({ finding, supervisor: team.supervisor }));

  expect(deletePhoto(findingPhoto, team.supervisor)).toEqual(['conflicts photo_protected']);
});

test('deletes a photo that a supervisor removed offline before closing its finding', () => {
  const closure = buildClosure({ finding, supervisor: team.supervisor });
  const tombstone = buildTombstone(findingPhoto);

  team.push(team.supervisor, { ...closure, photos: [tombstone] });

  expect(team.store.photos[findingPhoto.id]).toMatchObject(tombstone);
});

test("keeps a marked copy if its absent original's id is deleted under another owner", () => {
  const absentPhoto = buildPhotoRecord(buildAnswerRecord(team.draft));
  const copy = buildPhotoRecord(finding, { originalPhotoId: absentPhoto.id });
  team.saveRecords({ photos: [copy] });

  deletePhoto(absentPhoto);

  expect(team.store.photos[copy.id].deletedAt).toBeNull();
});

test.each([
  ['inspector', 'conflicts photo_protected'],
  ['supervisor', 'applied'],
])(
  "after the %s resends a second completion's event, its photo's deletion is %s",
  (sender, expectedOutcome) => {
    const secondCompletion = buildCompletionRecord(team.draft, { photos: [answerPhoto] });
    team.push(team.inspector, { inspections: [buildCompletionRecord(team.draft)] });

    team.push(team[sender], { auditEvents: [buildSecondCompletionEvent(secondCompletion)] });

    expect(deletePhoto(answerPhoto)).toEqual([expectedOutcome]);
  },
);
