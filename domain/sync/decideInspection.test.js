import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { ARRIVAL_ORDERS, createPushTeam, listOutcomes } from '../../test/pushes.js';
import {
  buildAnswerRecord,
  buildCompletionRecord,
  buildDraftRecord,
  buildSiteRecord,
  buildTombstone,
  editRecord,
} from '../../test/records.js';

let team;
let draft;

beforeEach(() => {
  team = createPushTeam();
  draft = team.draft;
});

function pushInspection(inspection, user = team.inspector) {
  return listOutcomes(team.push(user, { inspections: [inspection] }));
}

function pushAnswer(answer, user = team.inspector) {
  return listOutcomes(team.push(user, { answers: [answer] }));
}

describe('a draft', () => {
  test.each(['colleague', 'supervisor'])('cannot be edited by a %s', (sender) => {
    const outcomes = pushInspection(editRecord(draft, { remarks: 'Edited' }), team[sender]);

    expect(outcomes).toEqual(['refused 403 not_inspector']);
  });

  test("cannot be created in another inspector's name", () => {
    expect(pushInspection(buildDraftRecord(team), team.colleague)).toEqual([
      'refused 403 not_inspector',
    ]);
  });

  test('cannot be taken over by a sender who puts their own inspectorId in it', () => {
    const outcomes = pushInspection(
      editRecord(draft, { inspectorId: team.colleague.id }),
      team.colleague,
    );

    expect(outcomes).toEqual(['refused 403 not_inspector']);
  });

  test('cannot be given to another inspector', () => {
    const outcomes = pushInspection(editRecord(draft, { inspectorId: team.colleague.id }));

    expect(outcomes).toEqual(['refused 400 invalid_record']);
  });

  test.each(['siteId', 'zoneId'])('is deferred while its %s is unknown', (fieldName) => {
    expect(pushInspection(editRecord(draft, { [fieldName]: randomUUID() }))).toEqual(['deferred']);
  });

  test("is refused with another site's zone", () => {
    const site = buildSiteRecord();
    team.saveRecords({ sites: [site] });

    expect(pushInspection(editRecord(draft, { siteId: site.id }))).toEqual([
      'refused 400 invalid_record',
    ]);
  });

  test.each([
    ['supervisor', false, 'applied'],
    ['supervisor', true, 'refused 403 not_inspector'],
    ['colleague', false, 'refused 403 not_inspector'],
  ])(
    'deleted by a %s while its inspector has active %s is %s',
    (sender, active, expectedOutcome) => {
      team.saveRecords({ users: [{ ...team.inspector, active }] });

      expect(pushInspection(buildTombstone(draft), team[sender])).toEqual([expectedOutcome]);
    },
  );
});

describe.each(ARRIVAL_ORDERS)('two edits that arrive %s', (description, orderPushes) => {
  test('leave a draft deleted, although it was edited later', () => {
    const tombstone = buildTombstone(draft, 1);

    orderPushes([tombstone, editRecord(draft, { remarks: 'Later' }, 2)]).forEach((record) =>
      pushInspection(record),
    );

    expect(team.store.inspections[draft.id]).toMatchObject(tombstone);
  });

  test.each([
    ['deleted', () => buildTombstone(draft, 60)],
    ['edited', () => editRecord(draft, { remarks: 'Later' }, 60)],
  ])('leave a draft completed, although it was %s later', (action, buildLaterRecord) => {
    const completion = buildCompletionRecord(draft);

    orderPushes([completion, buildLaterRecord()]).forEach((record) => pushInspection(record));

    expect(team.store.inspections[draft.id]).toMatchObject(completion);
  });
});

describe('a completed inspection', () => {
  let completion;
  let secondCompletion;

  beforeEach(() => {
    completion = buildCompletionRecord(draft);
    secondCompletion = editRecord(buildCompletionRecord(draft, { remarks: 'Second' }), {});
    pushInspection(completion);
  });

  test('gives a later draft a conflict', () => {
    expect(pushInspection(editRecord(draft, {}, 60))).toEqual(['conflicts inspection_completed']);
  });

  test('is not replaced by a later completion', () => {
    expect(pushInspection(secondCompletion)).toEqual(['conflicts second_completion']);
    expect(team.store.inspections[draft.id].signedContent).toBe(completion.signedContent);
  });

  test('keeps a second completion in one AuditEvent, however often it is sent', () => {
    pushInspection(secondCompletion);
    pushInspection(secondCompletion);

    expect(Object.values(team.store.auditEvents)).toMatchObject([
      {
        action: 'second_completion',
        fieldChanges: { signedContent: { newValue: secondCompletion.signedContent } },
      },
    ]);
  });

  test('takes the same content with another updatedAt as a repeat', () => {
    expect(pushInspection(editRecord(completion, {}))).toEqual(['applied']);
  });

  test.each([
    ['supervisor', 'applied'],
    ['colleague', 'refused 403 not_inspector'],
  ])('that a %s resends is %s', (sender, expectedOutcome) => {
    expect(pushInspection(completion, team[sender])).toEqual([expectedOutcome]);
  });
});

describe('an answer', () => {
  test('is deferred until its inspection arrives', () => {
    expect(pushAnswer(buildAnswerRecord(buildDraftRecord(team)))).toEqual(['deferred']);
  });

  test.each(['colleague', 'supervisor'])('cannot be written by a %s', (sender) => {
    expect(pushAnswer(buildAnswerRecord(draft), team[sender])).toEqual([
      'refused 403 not_inspector',
    ]);
  });

  test.each(ARRIVAL_ORDERS)(
    'from two phones is one record with the later value, %s',
    (description, orderPushes) => {
      const laterAnswer = editRecord(buildAnswerRecord(draft), { value: 'na' });

      orderPushes([buildAnswerRecord(draft), laterAnswer]).forEach((answer) => pushAnswer(answer));

      expect(Object.values(team.store.answers)).toMatchObject([laterAnswer]);
    },
  );

  describe.each([
    ['completed', buildCompletionRecord],
    ['deleted', buildTombstone],
  ])('of a draft that is %s', (state, finishDraft) => {
    test('is dropped', () => {
      pushAnswer(buildAnswerRecord(draft));

      pushInspection(finishDraft(draft));

      expect(team.store.answers).toEqual({});
    });

    test('is a conflict if it arrives late', () => {
      pushInspection(finishDraft(draft));

      expect(pushAnswer(buildAnswerRecord(draft))).toEqual([`conflicts inspection_${state}`]);
    });
  });
});
