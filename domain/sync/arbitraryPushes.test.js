import {
  array,
  assert,
  boolean,
  constantFrom,
  integer,
  jsonValue,
  nat,
  oneof,
  property,
  record,
} from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { buildTemplate } from '../../test/builders.js';
import { createPushTeam, listOutcomes } from '../../test/pushes.js';
import {
  buildAnswerRecord,
  buildAuditEventRecord,
  buildClosure,
  buildCompletionRecord,
  buildFindingRecord,
  buildPhotoRecord,
  buildPlanRecord,
  buildScheduleRecord,
  buildTombstone,
  buildVoidRecord,
  editRecord,
  UPDATED_AT,
} from '../../test/records.js';
import { hashSignedContent } from '../signedContent.js';
import { pushResponseSchema } from './messages.js';
import { mapEntityTypes, PUSHED_ENTITY_TYPES, RECORD_SCHEMAS } from './records.js';

const RUN_OPTIONS = { seed: 1, numRuns: 150 };

const anyValue = oneof(
  jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  constantFrom(null, '', UPDATED_AT, 'closed', 'answer', { valueOf: 0, toString: 0 }),
  // Values that the schemas convert to a canonical form.
  constantFrom(
    '2027-01-07T09:00:00+01:00',
    '2027-01-07T09:00:00.123456Z',
    '3F1C2B7E-5D4A-4C8B-9E6F-0A1B2C3D4E5F',
  ),
);

/** Picks a valid record by `index`, moves its `updatedAt`, and may replace one of its values. */
const recordChoice = record({
  index: nat(),
  minuteCount: integer({ min: -2, max: 2 }),
  isCorrupted: boolean(),
  keyIndexes: array(nat(), { minLength: 1, maxLength: 5 }),
  value: anyValue,
});

const pushChoices = array(
  record({
    sender: constantFrom('inspector', 'colleague', 'supervisor'),
    choices: array(recordChoice, { maxLength: 20, size: 'max' }),
  }),
  { minLength: 1, maxLength: 6 },
);

/** Returns `[entityType, record]` pairs: competing versions of a few related records. */
function listValidEntries({ site, zone, draft, supervisor }) {
  const finding = buildFindingRecord(draft);
  const answer = buildAnswerRecord(draft);
  const photos = [buildPhotoRecord(answer), buildPhotoRecord(finding)];
  const closure = buildClosure({ finding, supervisor });
  return Object.entries({
    sites: [site, buildTombstone(site)],
    zones: [zone, buildTombstone(zone)],
    templates: [buildTemplate()],
    schedules: [buildScheduleRecord(draft)],
    voids: [buildVoidRecord(draft, supervisor)],
    inspections: [
      draft,
      buildTombstone(draft),
      buildCompletionRecord(draft),
      buildCompletionRecord(draft, { findings: [finding], photos }),
    ],
    answers: [answer],
    findings: [
      finding,
      buildTombstone(finding),
      { ...finding, status: 'in_progress', reopenCount: 1 },
      ...closure.findings,
    ],
    actionPlans: [buildPlanRecord(finding, { rootCause: 'Wear' }), ...closure.actionPlans],
    photos: photos.map((photo) => buildTombstone(photo)),
    auditEvents: [buildAuditEventRecord('sites', site)],
  }).flatMap(([entityType, records]) => records.map((entry) => [entityType, entry]));
}

/** Returns a copy of `target` with `value` at the nested key that `keyIndexes` select. */
function replaceValue(target, [keyIndex, ...keyIndexes], value) {
  const keys = typeof target === 'object' ? Object.keys(target ?? {}) : [];
  if (keyIndex === undefined || keys.length === 0) {
    return value;
  }
  const key = keys[keyIndex % keys.length];
  return Object.assign(structuredClone(target), {
    [key]: replaceValue(target[key], keyIndexes, value),
  });
}

function corruptRecord(valid, { keyIndexes, value }) {
  if (!valid.signedContent) {
    return replaceValue(valid, keyIndexes, value);
  }
  const signedContent = JSON.stringify(
    replaceValue(JSON.parse(valid.signedContent), keyIndexes, value),
  );
  return { ...valid, signedContent, contentHash: hashSignedContent(signedContent) };
}

function runPushes(pushes) {
  const team = createPushTeam();
  const entries = listValidEntries(team);
  const replies = pushes.map(({ sender, choices }) => {
    const body = {};
    for (const choice of choices) {
      const [entityType, valid] = entries[choice.index % entries.length];
      const edited = editRecord({ updatedAt: UPDATED_AT, ...valid }, {}, choice.minuteCount);
      (body[entityType] ??= []).push(choice.isCorrupted ? corruptRecord(edited, choice) : edited);
    }
    return team.push(team[sender], body);
  });
  return { store: team.store, replies };
}

test('any push gets a valid reply with one outcome for each record', () => {
  assert(
    property(pushChoices, (pushes) => {
      const replies = runPushes(pushes).replies.map((reply) => pushResponseSchema.parse(reply));

      expect(replies.map((reply) => listOutcomes(reply).length)).toEqual(
        pushes.map(({ choices }) => choices.length),
      );
    }),
    RUN_OPTIONS,
  );
});

test('no push stores a record that a pulling phone would reject', () => {
  assert(
    property(pushChoices, (pushes) => {
      const { store } = runPushes(pushes);

      const invalidRows = PUSHED_ENTITY_TYPES.flatMap((entityType) =>
        Object.values(store[entityType]).filter(
          (row) => !RECORD_SCHEMAS[entityType].safeParse(row).success,
        ),
      );
      expect(invalidRows).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('no push closes a finding without its plan, or a plan without its finding', () => {
  assert(
    property(pushChoices, (pushes) => {
      const { findings, actionPlans } = runPushes(pushes).store;

      const closedFindings = Object.values(findings).filter(({ status }) => status === 'closed');
      const closedPlans = Object.values(actionPlans).filter(({ closedBy }) => closedBy);
      expect(closedFindings.map(({ id }) => id)).toEqual(closedPlans.map(({ id }) => id));
    }),
    RUN_OPTIONS,
  );
});

test('a compiled schema parses any record as the plain one does', () => {
  const entries = listValidEntries(createPushTeam());
  const compiledSchemas = mapEntityTypes(PUSHED_ENTITY_TYPES, (entityType) =>
    z.compile(RECORD_SCHEMAS[entityType], { strict: true }),
  );

  assert(
    property(recordChoice, ({ index, keyIndexes, value }) => {
      const [entityType, valid] = entries[index % entries.length];
      const input = replaceValue(valid, keyIndexes, value);
      const expected = RECORD_SCHEMAS[entityType].safeParse(input);

      const { data, error } = compiledSchemas[entityType].safeParse(input);

      expect([data, error?.issues]).toEqual([expected.data, expected.error?.issues]);
    }),
    { ...RUN_OPTIONS, numRuns: 2000 },
  );
});
